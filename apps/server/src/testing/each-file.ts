import { afterAll } from 'vitest';
import { stopTestServers } from './server.ts';

// Test files share their worker's modules. Only this set-up file runs again for each of them.
afterAll(stopTestServers);
