const VOICE_BITS_PER_SECOND = 20_000;

const OPUS_PARAMETERS = {
  useinbandfec: 1,
  // A steady stream of packets, in silence too, is how the other end knows that the link is alive.
  usedtx: 0,
  maxaveragebitrate: VOICE_BITS_PER_SECOND,
};

function payloadType(section: string, codec: string): string | undefined {
  return new RegExp(`^a=rtpmap:(\\d+) ${codec}/48000`, 'im').exec(section)?.[1];
}

function tuneOpus(section: string, opus: string): string {
  return section.replace(new RegExp(`^(a=fmtp:${opus} )([^\\r\\n]*)`, 'm'), (_, line, given) => {
    const kept = String(given)
      .split(';')
      .filter((parameter) => !((parameter.split('=')[0] ?? '') in OPUS_PARAMETERS));
    const ours = Object.entries(OPUS_PARAMETERS).map(([name, value]) => `${name}=${value}`);
    return `${line}${[...kept, ...ours].join(';')}`;
  });
}

function putFirst(section: string, type: string): string {
  return section.replace(/^(m=audio \S+ \S+) ([^\r\n]*)/, (_, line, types) => {
    const others = String(types)
      .split(' ')
      .filter((other) => other !== type);
    return [line, type, ...others].join(' ');
  });
}

function mapSections(sdp: string, change: (section: string) => string): string {
  return sdp
    .split(/^(?=m=)/m)
    .map(change)
    .join('');
}

/** The other end's description as it would read if that end wanted no picture from us. */
export function refusingPicture(sdp: string): string {
  return mapSections(sdp, (section) =>
    section.startsWith('m=video') ? section.replace(/^a=sendrecv/m, 'a=sendonly') : section,
  );
}

/**
 * Rewrites the other end's description, which is what governs our own encoder: Opus at a rate that
 * fits a thin link, with FEC, and each packet repeating the last (RED) where that end can take it.
 * Lost voice is not asked for again: that hides the loss from the encoder, which then drops FEC.
 */
export function protectVoice(sdp: string): string {
  return mapSections(sdp, (section) => {
    const opus = section.startsWith('m=audio') && payloadType(section, 'opus');
    if (!opus) return section;
    const red = payloadType(section, 'red');
    const tuned = tuneOpus(section, opus);
    return red ? putFirst(tuned, red) : tuned;
  });
}

/** H.264's level 4.0, the lowest that holds 1080 lines at 30 frames a second. */
const H264_LEVEL_4 = 0x28;

/**
 * Browsers answer with H.264's level 3.1 although they decode any level, and an iPhone's encoder
 * takes them at their word: given 1080 lines, it sends 13 frames a second or none.
 */
export function allowDetail(sdp: string): string {
  return sdp.replace(/(profile-level-id=[\da-f]{4})([\da-f]{2})\b/gi, (given, profile, level) =>
    parseInt(String(level), 16) < H264_LEVEL_4 ? `${profile}${H264_LEVEL_4.toString(16)}` : given,
  );
}
