import { SECOND } from '@railside/domain/core';

/** Chromium holds back each new socket for up to 5 s once about 16 have failed in a few minutes. */
export const LESSON_REDIAL_MS = 15 * SECOND;
