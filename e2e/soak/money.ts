// The concurrent money test, which takes many more rounds when SOAK is set.
import { runVitest } from '../support/vitest.ts';

runVitest('wallet/audit');
