import { useEffect, useImperativeHandle, type Ref } from 'react';
import { nativeCall } from './phoneSystem';

type Executor = () => Promise<unknown>;

/** What the rider does in the system's picker, camera and permission prompts. */
export const capture = {
  allowed: { camera: true, microphone: true, library: true },
  /** The URI that the picker or the camera hands over. */
  next: null as string | null,
  /** The picker answers once this has resolved. */
  copying: Promise.resolve(),
  pickedWhileAway: null as string | null,
  recording: null as object | null,
  /** Ends the recording in an error. The library then names no file, whatever it has written. */
  failRecording: (): void => undefined,
  reset(): void {
    this.allowed = { camera: true, microphone: true, library: true };
    this.next = this.pickedWhileAway = this.recording = null;
  },
};

const permission = (name: keyof typeof capture.allowed) => async () => ({
  granted: capture.allowed[name],
  status: capture.allowed[name] ? 'granted' : 'denied',
});

const picked = (uri: string | null) => ({ assets: uri && [{ uri, type: 'video' }] });

export const expoImagePicker = {
  requestCameraPermissionsAsync: permission('camera'),
  launchCameraAsync: async (): Promise<object> => picked(capture.next),
  VideoExportPreset: { Passthrough: 0 },
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible', Current: 'current' },
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: permission('library'),
  getPendingResultAsync: async (): Promise<object | null> =>
    capture.pickedWhileAway === null ? null : picked(capture.pickedWhileAway),
  async launchImageLibraryAsync(): Promise<object> {
    if (!capture.allowed.library) throw new Error('PHPhotosErrorDomain error 3311');
    await capture.copying;
    return picked(capture.next);
  },
};

function CameraView({ ref, onCameraReady }: { ref: Ref<object>; onCameraReady(): void }): null {
  useEffect(onCameraReady, [onCameraReady]);
  useImperativeHandle(ref, () => {
    let finish: (result: object) => void;
    return {
      recordAsync(options: object) {
        capture.recording = options;
        return new Promise((resolve, reject) => {
          finish = resolve;
          capture.failRecording = () => reject(new Error('Video recording failed'));
        });
      },
      stopRecording: () => finish({ uri: capture.next }),
    };
  }, []);
  return null;
}

export const expoCamera = {
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: permission('camera'),
    requestMicrophonePermissionsAsync: permission('microphone'),
  },
};

const defined = new Map<string, Executor>();

/** The work that the system would start by itself, some time later. */
export const scheduledTasks = {
  registered: new Set<string>(),
  run(): Promise<unknown[]> {
    return Promise.all([...this.registered].map(async (name) => defined.get(name)?.()));
  },
};

export const expoTaskManager = {
  defineTask: (name: string, executor: Executor): void => void defined.set(name, executor),
};

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  // Each first asks whether the task is registered, and registering has one more question before that.
  async registerTaskAsync(name: string): Promise<void> {
    await nativeCall(() => 'available');
    if (await nativeCall(() => scheduledTasks.registered.has(name))) return;
    await nativeCall(() => scheduledTasks.registered.add(name));
  },
  async unregisterTaskAsync(name: string): Promise<void> {
    if (!(await nativeCall(() => scheduledTasks.registered.has(name)))) return;
    await nativeCall(() => scheduledTasks.registered.delete(name));
  },
};
