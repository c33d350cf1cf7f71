import { KIB, MINUTE, SECOND } from '@railside/domain/core';
import {
  critiquesApi,
  recordingDeviceSchema,
  totalSec,
  type CritiqueDetail,
  type RecordingDevice,
} from '@railside/domain/critiques';
import { Platform } from 'react-native';
import type { DeliveryLine } from '../lib/narration/courier';
import { hasCode, request } from './client';
import { showCritique } from './critiques';
import { useRouteQuery } from './hooks';

/** An upload slower than this has stalled, and is better begun again. */
const SLOWEST_BYTES_PER_MS = (2 * KIB) / SECOND;

export function deliveryLine(id: string): DeliveryLine {
  return {
    async heldSegments() {
      const { items } = await request(critiquesApi.voice, { params: { id } });
      return items.map((segment) => segment.id);
    },
    async putSegment(segmentId, file) {
      const query = { recordedOn: recordingDeviceSchema.parse(Platform.OS) };
      const timeout = MINUTE + Math.round(file.byteLength / SLOWEST_BYTES_PER_MS);
      try {
        await request(
          critiquesApi.putVoice,
          { params: { id, segmentId }, query },
          { file, timeout },
        );
        return true;
      } catch (error) {
        if (hasCode(error, 'voice_unreadable')) return false;
        throw error;
      }
    },
    deleteSegment: (segmentId) => request(critiquesApi.deleteVoice, { params: { id, segmentId } }),
    async deliver(body) {
      const options = { timeout: 5 * MINUTE };
      const critique = await request(critiquesApi.deliver, { params: { id }, body }, options);
      showCritique(critique);
      return critique;
    },
  };
}

export function fetchCritique(id: string): Promise<CritiqueDetail> {
  return request(critiquesApi.get, { params: { id } });
}

export interface VoiceSentAhead {
  durationSec: number;
  recordedOn: RecordingDevice | null;
}

/** The voice that the server holds of a critique in the making. Null if none is known. */
export function useVoiceSentAhead(id: string): VoiceSentAhead | null {
  const { data } = useRouteQuery(
    'critiques',
    critiquesApi.voice,
    { params: { id } },
    { gcTime: 0 },
  );
  const first = data?.items[0];
  return data && first ? { durationSec: totalSec(data.items), recordedOn: first.recordedOn } : null;
}
