// The three-phone property test, which takes many more runs when SOAK is set.
import { runVitest } from '../support/vitest.ts';

runVitest('journal/convergence');
