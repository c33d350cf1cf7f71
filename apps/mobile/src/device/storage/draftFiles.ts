import { readAdts } from '@railside/domain/critiques';
import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { wrapAsM4a } from '../../lib/narration/m4a';
import type { DraftFiles } from '../../lib/narration/ports';

export const VOICE_EXTENSION = '.aac';

export function voiceFileName(critiqueId: string, segmentId: string): string {
  return `${critiqueId}_${segmentId}`;
}

/** expo-audio records only into this folder, so a segment's sound stays where it was written. */
function recordings(): Directory {
  return new Directory(Paths.document, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
}

/** Files, because a long critique's drawings outgrow an entry of Android's AsyncStorage. */
function draftsOf(userId: string): Directory {
  return new Directory(Paths.document, 'critique-drafts', userId);
}

async function bytesOf(file: File): Promise<Uint8Array> {
  return new Uint8Array(file.exists ? await file.arrayBuffer() : new ArrayBuffer(0));
}

export function draftFiles(userId: string, critiqueId: string): DraftFiles {
  const folder = new Directory(draftsOf(userId), critiqueId);
  const recorded = (segmentId: string): File =>
    new File(recordings(), voiceFileName(critiqueId, segmentId) + VOICE_EXTENSION);
  /** Made when the segment is first previewed. Drafts from release 0.1.0 have only this. */
  const playable = (segmentId: string): File => new File(folder, `${segmentId}.m4a`);
  const inTurn = pLimit(1);

  async function write(name: string, content: string | Uint8Array): Promise<void> {
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, `${name}.part`);
    await file.write(content);
    await file.move(new File(folder, `${name}.ready`), { overwrite: true });
    await file.move(new File(folder, name), { overwrite: true });
  }

  async function makePlayable(segmentId: string): Promise<string> {
    const file = playable(segmentId);
    if (file.exists) return file.uri;
    const bytes = await bytesOf(recorded(segmentId));
    const stream = readAdts(bytes);
    if (!stream) throw new Error(`The draft has no sound for segment ${segmentId}.`);
    await write(file.name, wrapAsM4a(bytes, stream));
    return file.uri;
  }

  return {
    async readText(name) {
      // Replacing a file deletes it first. A crash just then leaves only its finished successor.
      const names = [name, `${name}.ready`];
      const file = names.map((each) => new File(folder, each)).find(({ exists }) => exists);
      return file ? file.text() : null;
    },
    writeText: write,
    voiceSec: async (segmentId) => readAdts(await bytesOf(recorded(segmentId)))?.durationSec ?? 0,
    voiceUri(segmentId) {
      // One at a time, or two askings for one segment would write the same file.
      return inTurn(() => makePlayable(segmentId));
    },
    async voiceBytes(segmentId) {
      const file = recorded(segmentId);
      return (file.exists ? file : playable(segmentId)).arrayBuffer();
    },
    async removeVoice(segmentId) {
      for (const file of [recorded(segmentId), playable(segmentId)]) if (file.exists) file.delete();
    },
    async removeAll() {
      const all = recordings().exists ? recordings().list() : [];
      for (const file of all) if (file.name.startsWith(critiqueId)) file.delete();
      if (folder.exists) folder.delete();
    },
  };
}

/** The critiques that an account has drafts of on this device. */
export async function draftedCritiques(userId: string): Promise<string[]> {
  const drafts = draftsOf(userId);
  return drafts.exists ? drafts.list().map(({ name }) => name) : [];
}
