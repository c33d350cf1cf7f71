import { expect, it } from 'vitest';
import { MediaTimeout, UnreadableMedia } from '../media/index.ts';
import { encodingFault } from './aac.ts';

it('calls a segment damaged only when ffmpeg had the time to read it', () => {
  expect(encodingFault(new MediaTimeout())).toMatchObject({ status: 503 });
  expect(encodingFault(new UnreadableMedia())).toMatchObject({ code: 'voice_unreadable' });
});
