import { defineEvent } from '../platform/events.ts';
import type { CritiqueRow } from './tables.ts';

/** A critique has been requested, or has a new status. */
export const critiqueMoved = defineEvent<CritiqueRow>('critiques.moved');
