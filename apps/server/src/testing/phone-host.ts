import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Session } from '@railside/domain/accounts';
import { readConfig } from '../platform/config.ts';
import { startServer } from '../server.ts';
import { writePaddedClip } from './clips.ts';
import { newDatabase, startCluster, temporaryFolder } from './cluster.ts';
import { sha256, storedHash } from './media.ts';
import { newUser } from './people.ts';

// The real server for jest, which cannot load it: one rider, and a video of the size in argv.
// It sends `Hosted`, answers a ride's id with its stored video's hash, and ends on disconnect.

export interface Hosted {
  url: string;
  session: Session;
  video: { path: string; sha256: string };
}

const cleanup = new AsyncDisposableStack();
const folder = await temporaryFolder(cleanup);
const DATABASE_URL = await newDatabase(cleanup.use(await startCluster()).url);
const settings = { PORT: '0', LOG_LEVEL: 'error', RAILSIDE_DATA: folder, DATABASE_URL };
const server = await startServer(readConfig(settings, { demo: false }), { sweep: false });
cleanup.defer(() => server.stop());

const rider = await newUser(server, 'rider');
const path = await writePaddedClip(join(folder, 'ride.mp4'), Number(process.argv[2]));
const video = { path, sha256: sha256(await readFile(path)) };

process.on('message', (rideId: string) => {
  void storedHash(rider, rideId)
    .catch(String)
    .then((answer) => process.send?.(answer));
});
process.once('disconnect', () => void cleanup.disposeAsync());
if (process.connected)
  process.send?.({ url: server.url, session: rider.session, video } satisfies Hosted);
else await cleanup.disposeAsync();
