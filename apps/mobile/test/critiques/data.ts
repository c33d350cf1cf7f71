import type { CritiqueDetail } from '@railside/domain/critiques';
import { mediaApi } from '@railside/domain/media';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { audio } from '../fakes/audio';
import { disk } from '../fakes/fileSystem';
import { videoPlayers } from '../fakes/video';
import { fakeServer, testSession } from '../render';

export const CRITIQUE_ID = '00000000-0000-4000-8000-0000000000c1';

export function testCritique(change: Partial<CritiqueDetail> = {}): CritiqueDetail {
  return {
    id: CRITIQUE_ID,
    riderId: testSession('rider').user.id,
    riderName: 'Test Rider',
    providerId: testSession('provider').user.id,
    providerName: 'Test Trainer',
    rideId: '00000000-0000-4000-8000-0000000000a1',
    rideDate: '2026-05-04',
    horseName: 'Juniper',
    posterKey: null,
    questions: 'Am I leaning forward?',
    priceCredits: 20,
    status: 'requested',
    expiryCause: null,
    declineReason: null,
    requestedAt: new Date().toISOString(),
    acceptedAt: null,
    deliveredAt: null,
    closedAt: null,
    expiresAt: new Date(Date.now() + 30.5 * 3_600_000).toISOString(),
    video: { key: 'ride', width: 1920, height: 1080, fps: 30, durationSec: 60 },
    closeUp: null,
    result: null,
    rideDeleted: false,
    horse: null,
    summary: null,
    homework: [],
    ...change,
  };
}

/** Gives a test a clean disk and devices, a clock of its own, and a new link for each asking. */
export function withFreshPhone(): void {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    disk.reset();
    audio.reset();
    videoPlayers.length = 0;
    fakeServer.on(mediaApi.link, ({ params }) => ({
      url: `/media/${params.key}/file?token=${fakeServer.calls(mediaApi.link).length}`,
      expiresAt: new Date().toISOString(),
      video: null,
    }));
  });
  afterEach(() => jest.useRealTimers());
}

export function pass(milliseconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function press(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await pass(50);
}

/** Gives the picture a size, as a phone's layout would: a square, so that the ride is letterboxed. */
export async function layOutPicture(): Promise<void> {
  const layout = { width: 320, height: 320 };
  fireEvent(await screen.findByTestId('video-surface'), 'layout', { nativeEvent: { layout } });
  await pass(100);
}
