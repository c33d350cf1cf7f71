import { Directory, File, Paths } from 'expo-file-system';
import type { DraftFiles } from '../lib/narration/ports';

/** Files, because a long critique's drawings outgrow an entry of Android's AsyncStorage. */
function draftsOf(userId: string): Directory {
  return new Directory(Paths.document, 'critique-drafts', userId);
}

export function draftFiles(userId: string, critiqueId: string): DraftFiles {
  const folder = new Directory(draftsOf(userId), critiqueId);
  const voice = (segmentId: string): File => new File(folder, `${segmentId}.m4a`);
  const prepare = (): void => folder.create({ intermediates: true, idempotent: true });
  return {
    async readText(name) {
      // Replacing a file deletes it first. A crash just then leaves only its finished successor.
      const names = [name, `${name}.ready`];
      const file = names.map((each) => new File(folder, each)).find(({ exists }) => exists);
      return file ? file.text() : null;
    },
    async writeText(name, text) {
      prepare();
      const file = new File(folder, `${name}.part`);
      await file.write(text);
      await file.move(new File(folder, `${name}.ready`), { overwrite: true });
      await file.move(new File(folder, name), { overwrite: true });
    },
    async keepVoice(segmentId, recordedUri) {
      prepare();
      await new File(recordedUri).move(voice(segmentId));
    },
    voiceUri: async (segmentId) => voice(segmentId).uri,
    voiceBytes: (segmentId) => voice(segmentId).arrayBuffer(),
    async removeAll() {
      if (folder.exists) folder.delete();
    },
  };
}

/** The critiques that an account has drafts of on this device. */
export async function draftedCritiques(userId: string): Promise<string[]> {
  const drafts = draftsOf(userId);
  return drafts.exists ? drafts.list().map(({ name }) => name) : [];
}
