import { SECOND } from '@railside/domain/core';

/**
 * How often a lesson dials a new socket while it has none. Each socket is a new connection, whereas
 * Android sends every HTTP/2 request down one pooled connection, and keeps that when it has died.
 */
export const LESSON_REDIAL_MS = 3 * SECOND;
