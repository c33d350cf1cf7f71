// Suspending a provider, which calls off 5,000 lessons when SOAK is set.
import { runVitest } from '../support/vitest.ts';

runVitest('operator/suspension');
