import { Platform } from 'react-native';
import { holdForeground, releaseForeground } from '../../src/device/background/foregroundService';
import { setAppState } from '../fakes/appState';
import { backgroundService } from '../fakes/backgroundService';

const lesson = { title: 'Lesson', body: 'On' };
const upload = { title: 'Upload', body: 'Going', progress: 0.5 };
const android = Platform.OS === 'android';
const types = (): string[] | undefined => backgroundService.running?.foregroundServiceType;

afterEach(async () => {
  await Promise.all([releaseForeground('lesson'), releaseForeground('upload')]);
  setAppState('active');
  backgroundService.starts = 0;
});

test('a lesson holds a microphone service on Android, and needs none on iOS', async () => {
  await holdForeground('lesson', lesson);
  expect(types()).toEqual(android ? ['microphone'] : undefined);
  await releaseForeground('lesson');
  expect(backgroundService.running).toBeNull();
});

test("an upload's progress changes the notice without starting again", async () => {
  await holdForeground('upload', { ...upload, progress: 0 });
  await holdForeground('upload', upload);
  expect(backgroundService.starts).toBe(1);
  expect(backgroundService.running?.progressBar).toEqual({ max: 100, value: android ? 50 : 0 });
});

test('a lesson and an upload share the service, which lasts until both let go', async () => {
  await Promise.all([holdForeground('upload', upload), holdForeground('lesson', lesson)]);
  expect(types()).toEqual(android ? ['microphone', 'dataSync'] : ['dataSync']);
  await releaseForeground('lesson');
  expect(backgroundService.running).toMatchObject({
    taskTitle: 'Upload',
    foregroundServiceType: ['dataSync'],
  });
});

test("an upload that ends behind a locked screen leaves a lesson's microphone alone", async () => {
  await Promise.all([holdForeground('upload', upload), holdForeground('lesson', lesson)]);
  setAppState('background');
  await releaseForeground('upload');
  expect(backgroundService.starts).toBe(1);
  expect(types()).toEqual(android ? ['microphone', 'dataSync'] : undefined);
});

test('work that begins out of sight gets its service once the app is seen', async () => {
  setAppState('background');
  await holdForeground('upload', upload);
  expect(types()).toEqual(android ? undefined : ['dataSync']);
  setAppState('active');
  await new Promise(setImmediate);
  expect(types()).toEqual(['dataSync']);
});

test('a service is never stopped before Android has brought it to the foreground', async () => {
  backgroundService.mainThread = new Promise((resolve) => setTimeout(resolve, 50));
  const holding = holdForeground('upload', upload);
  await new Promise(setImmediate);
  await Promise.all([holding, releaseForeground('upload')]);
  expect(backgroundService).toMatchObject({ starts: 1, running: null });
});
