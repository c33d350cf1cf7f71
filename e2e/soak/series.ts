// The seeded test of standing lessons, which covers years of them when SOAK is set.
import { runVitest } from '../support/vitest.ts';

runVitest('series/seeded');
