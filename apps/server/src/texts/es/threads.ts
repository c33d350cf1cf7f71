import type { threads as english } from '../en/threads.ts';

export const threads: typeof english = {
  severalFrom: '{{name}} ({{unread}} mensajes)',
  sentRide: 'Te envió una monta.',
  sentCard: 'Te envió un adjunto.',
};
