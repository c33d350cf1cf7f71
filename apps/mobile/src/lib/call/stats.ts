import type { Endpoint, StatsEntry } from './ports';

/** One look at the voice and the path under it. Counts run from the connection's start. */
export interface Sample {
  voiceReceived: number;
  voiceLost: number;
  /** Of anything at all: voice, picture or reports. */
  bytesReceived: number;
  bytesSent: number | null;
  roundTripMs: number | null;
  /** What congestion control believes that the uplink can carry. */
  uplinkKbps: number | null;
  /** The local microphone, from 0 to 1. */
  microphoneLevel: number;
}

function numberOf(entry: StatsEntry | undefined, name: string, scale = 1): number | null {
  const value = entry?.[name];
  return value === undefined ? null : Number(value) * scale;
}

export async function sampleVoice(endpoint: Endpoint | undefined): Promise<Sample> {
  const entries: StatsEntry[] = [];
  (await endpoint?.getStats())?.forEach((entry) => entries.push(entry));
  const audio = (type: string): StatsEntry | undefined =>
    entries.find((entry) => entry.type === type && entry.kind === 'audio');

  const transport = entries.find((entry) => entry.type === 'transport');
  const path = entries.find((entry) => entry.id === transport?.selectedCandidatePairId);
  return {
    voiceReceived: numberOf(audio('inbound-rtp'), 'packetsReceived') ?? 0,
    voiceLost: numberOf(audio('inbound-rtp'), 'packetsLost') ?? 0,
    bytesReceived: numberOf(transport, 'bytesReceived') ?? 0,
    bytesSent: numberOf(transport, 'bytesSent'),
    roundTripMs: numberOf(path, 'currentRoundTripTime', 1000),
    uplinkKbps: numberOf(path, 'availableOutgoingBitrate', 1 / 1000),
    microphoneLevel: numberOf(audio('media-source'), 'audioLevel') ?? 0,
  };
}

/** The share of voice packets lost between two samples. */
export function lossBetween(before: Sample, after: Sample): number {
  const lost = Math.max(0, after.voiceLost - before.voiceLost);
  return lost === 0 ? 0 : lost / (lost + after.voiceReceived - before.voiceReceived);
}
