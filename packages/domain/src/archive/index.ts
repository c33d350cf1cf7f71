import { z } from 'zod';
import { instantSchema, route } from '../core/index.ts';

/** How many downloads one account may have running. */
export const ARCHIVES_AT_ONCE = 2;

/** Videos are nearly all of an archive's size, so they can be left out or taken a year at a time. */
const videosSchema = z.string().regex(/^(all|none|\d{4})$/, 'Expected all, none or a year');

export const archiveSizeSchema = z.object({
  /** Roughly, all but the videos. */
  otherBytes: z.int(),
  /** Newest first. */
  videoYears: z.array(z.object({ year: z.string(), bytes: z.int() })),
});
export type ArchiveSize = z.infer<typeof archiveSizeSchema>;

export function holdsVideosOf(videos: string, year: string): boolean {
  return videos === 'all' || videos === year;
}

export function archiveBytes({ otherBytes, videoYears }: ArchiveSize, videos: string): number {
  return videoYears
    .filter(({ year }) => holdsVideosOf(videos, year))
    .reduce((sum, { bytes }) => sum + bytes, otherBytes);
}

export const archiveApi = {
  size: route({
    method: 'GET',
    path: '/me/archive',
    summary: 'About how large the archive of your data is',
    access: 'user',
    response: archiveSizeSchema,
  }),
  link: route({
    method: 'GET',
    path: '/me/archive/link',
    summary: 'A short-lived link to the archive of your data, as a path on this server',
    access: 'user',
    query: z.object({ videos: videosSchema.optional() }),
    response: z.object({ path: z.string(), expiresAt: instantSchema }),
  }),
  download: route({
    method: 'GET',
    path: '/archive.zip',
    summary: 'The ZIP file behind such a link',
    access: 'public',
    query: z.object({ videos: videosSchema, token: z.string().max(200) }),
  }),
};
