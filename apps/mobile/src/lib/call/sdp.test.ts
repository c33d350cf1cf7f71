import { expect, test } from 'vitest';
import { allowDetail, protectVoice } from './sdp';

const sdp = (...lines: string[]): string => ['v=0', ...lines, ''].join('\r\n');
const VIDEO = ['m=video 9 UDP/TLS/RTP/SAVPF 96 111', 'a=rtpmap:111 red/90000', 'a=fmtp:111 x=1'];
const OPUS = 'a=rtpmap:111 opus/48000/2';
const RED = ['a=rtpmap:63 red/48000/2', 'a=fmtp:63 111/111'];
const TUNED = 'a=fmtp:111 minptime=10;useinbandfec=1;usedtx=0;maxaveragebitrate=20000';

test('RED goes first and Opus is tuned, once, leaving video alone', () => {
  const given = sdp(
    'm=audio 9 UDP/TLS/RTP/SAVPF 111 63 9',
    OPUS,
    'a=fmtp:111 minptime=10;usedtx=1',
    ...RED,
    ...VIDEO,
  );
  const wanted = sdp('m=audio 9 UDP/TLS/RTP/SAVPF 63 111 9', OPUS, TUNED, ...RED, ...VIDEO);
  expect(protectVoice(given)).toBe(wanted);
  expect(protectVoice(wanted)).toBe(wanted);
});

test('an end that has no RED still gets FEC', () => {
  const audio = ['m=audio 9 UDP/TLS/RTP/SAVPF 111 9', OPUS];
  expect(protectVoice(sdp(...audio, 'a=fmtp:111 minptime=10'))).toBe(sdp(...audio, TUNED));
});

test("H.264's level is raised to hold 1080 lines, and never lowered", () => {
  const levels = (...ids: string[]): string =>
    sdp(...ids.map((id) => `a=fmtp:96 packetization-mode=1;profile-level-id=${id}`));
  expect(allowDetail(levels('42e01f', '640c1f', '640c34'))).toBe(
    levels('42e028', '640c28', '640c34'),
  );
});
