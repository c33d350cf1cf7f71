import { archiveApi } from '@railside/domain/archive';
import { GIB, MIB } from '@railside/domain/core';
import { mediaApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Linking } from 'react-native';
import { RideScreen } from '../../src/screens/records/RideScreen';
import { DownloadDataScreen } from '../../src/screens/settings/DownloadDataScreen';
import { JournalProvider } from '../../src/services/journal/JournalProvider';
import { MessagesProvider } from '../../src/services/threads/MessagesProvider';
import { capture } from '../fakes/capture';
import { disk } from '../fakes/fileSystem';
import { setNetwork } from '../fakes/network';
import { fakeServer, renderScreen, SERVER_URL } from '../render';

const rideId = '00000000-0000-4000-8000-0000000000a1';
const expiresAt = '2030-01-01T00:00:00.000Z';

const wrapper = ({ children }: PropsWithChildren) => (
  <JournalProvider>
    <MessagesProvider>{children}</MessagesProvider>
  </JournalProvider>
);

async function press(name: string | RegExp) {
  const control = await screen.findByText(name);
  await act(async () => fireEvent.press(control));
}

afterEach(() => {
  capture.reset();
  disk.reset();
});

test("a show takes a photo, and it and another phone's PDF open in the system's viewer", async () => {
  const live = { version: 1, deleted: false };
  fakeServer.on(recordsApi.pull, {
    items: [
      { ...live, kind: 'ride', recordId: rideId, fields: { rideDate: '2026-05-04', type: 'show' } },
      {
        ...live,
        kind: 'attachment',
        recordId: rideId.replace('a1', 'a2'),
        fields: { rideId, format: 'pdf', name: 'Test 1/2' },
      },
    ],
    nextCursor: '2',
    more: false,
  });
  fakeServer.on(mediaApi.link, { url: '/media/a/file?token=t', expiresAt, video: null });
  fakeServer.on(mediaApi.file, new TextEncoder().encode('%PDF').buffer as never);
  await renderScreen(RideScreen, { name: 'Ride', params: { rideId }, wrapper });
  await screen.findByText('Opens with no signal');
  await act(async () => setNetwork('NONE'));

  capture.allowed.camera = false;
  await press('Camera');
  await screen.findByRole('button', { name: 'Open Settings' });
  capture.allowed.camera = true;
  capture.next = disk.addToCache('shot.jpg', Uint8Array.of(0xff, 0xd8, 0xff));
  await press('Camera');

  await press('Photo');
  await waitFor(() => expect(disk.previewed).toEqual([['Photo.jpg', 3]]));
  await press('Test 1/2');
  await waitFor(() => expect(disk.previewed.at(-1)).toEqual(['Test 1 2.pdf', 4]));
});

test('an archive that would fill the phone is refused, and a smaller one goes to the browser', async () => {
  disk.capacity = 15 * GIB;
  setNetwork('CELLULAR');
  const videoYears = [
    { year: '2026', bytes: 12 * GIB },
    { year: '2025', bytes: 8 * GIB },
  ];
  fakeServer.on(archiveApi.size, { otherBytes: MIB, videoYears });
  fakeServer.on(archiveApi.link, ({ query }) => ({
    path: `/archive.zip?videos=${query?.videos}`,
    expiresAt,
  }));
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderScreen(DownloadDataScreen, { name: 'DownloadData', wrapper });
  await screen.findByText(/^This phone has only 15.GB free/);
  expect(screen.getByRole('button', { name: /^Download \(about 20.GB/ })).toBeDisabled();

  await press('2025');
  await screen.findByText(/^You're on mobile data/);
  await press(/^Download \(about 8.GB/);
  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith(`${SERVER_URL}/archive.zip?videos=2025`),
  );
});
