import { MEDIA_LINK_LIFE, mediaApi, type MediaLink } from '@railside/domain/media';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUser } from '../context/session';
import { cachedImage } from '../device/media/imageCache';
import { localFiles } from '../device/storage/localFiles';
import { probeVideo } from '../device/media/videoProbe';
import type { ProbedVideo } from '../device/media/videoProbe.types';
import { seenFolder, unsentFolder } from '../lib/uploads/attachedFiles';
import type { LocalVideo } from '../lib/uploads/types';
import { request, serverUrl } from './client';

export const videoFolder = (userId: string): string => `${userId}.videos`;
export const photoFolder = (userId: string): string => `${userId}.photos`;

/** A fresh link, on the address by which this device reaches the server: a proxy may hide that. */
export async function mediaLink(
  key: string,
  copy?: 'playback' | 'close' | 'original',
): Promise<MediaLink> {
  const link = await request(mediaApi.link, { params: { key }, query: { copy } });
  return { ...link, url: serverUrl(link.url.slice(link.url.lastIndexOf('/media/'))) };
}

/** Asked for once for each player: the player renews the link itself, and must not be rebuilt. */
export function useVideoLink(key: string | null | undefined): UseQueryResult<MediaLink> {
  return useQuery({
    queryKey: ['video link', key],
    queryFn: () => mediaLink(key ?? ''),
    enabled: !!key,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Where to show a photo or a thumbnail from: this device if it has it, else a link. */
export function useMediaUrl(key: string | null | undefined): UseQueryResult<string> {
  const { id } = useUser();
  return useQuery({
    queryKey: ['media url', key],
    queryFn: async () =>
      (await localFiles.uri(`${photoFolder(id)}/${key}`)) ??
      (await cachedImage(key ?? '')) ??
      (await mediaLink(key ?? '')).url,
    enabled: !!key,
    networkMode: 'always',
    staleTime: MEDIA_LINK_LIFE * 0.8,
  });
}

export type PlayableFile = (ProbedVideo & { uri: string }) | null;

/** A video that is still on this device. Null if the device cannot play it. */
export function useLocalVideo(video: LocalVideo | undefined): UseQueryResult<PlayableFile> {
  return useQuery({
    queryKey: ['local video', video?.fileName],
    async queryFn() {
      const uri = video?.shape && (await localFiles.uri(video.fileName));
      const probed = uri && (await probeVideo(uri));
      return uri && probed ? { ...probed, shape: video.shape ?? probed.shape, uri } : null;
    },
    enabled: !!video,
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
  });
}

async function eraseFolder(folder: string): Promise<void> {
  for (const name of await localFiles.list(folder)) await localFiles.remove(name);
}

export const eraseSeenFiles = (userId: string): Promise<void> => eraseFolder(seenFolder(userId));

const unsentFolders = (userId: string): string[] => [
  videoFolder(userId),
  photoFolder(userId),
  unsentFolder(userId),
];

export async function countUnsentMedia(userId: string): Promise<number> {
  return (await Promise.all(unsentFolders(userId).map((folder) => localFiles.list(folder)))).flat()
    .length;
}

/** Deletes what a deleted account had not yet sent. */
export async function eraseUnsentMedia(userId: string): Promise<void> {
  for (const folder of unsentFolders(userId)) await eraseFolder(folder);
}
