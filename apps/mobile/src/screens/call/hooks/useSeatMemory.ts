import type { Seat } from '@railside/domain/lessons';
import { use, useEffect, useState } from 'react';
import { deviceId, ReportOutboxContext } from '../../../api/rooms';
import { useAccountStorage } from '../../../context/session';
import type { CallOptions } from '../../../lib/call/call';
import { loadMuteSwitch } from '../../../lib/call/muteSwitch';

/** What this device keeps of a seat from one call to the next, and across a reload. */
export type SeatMemory = Pick<CallOptions, 'device' | 'mute' | 'voiceLog'>;

/** Null until it has been read from storage. */
export function useSeatMemory(lessonId: string, seat: Seat): SeatMemory | null {
  const storage = useAccountStorage();
  const reports = use(ReportOutboxContext);
  if (!reports) throw new Error('useSeatMemory needs LessonsProvider above it.');
  const [memory, setMemory] = useState<SeatMemory | null>(null);
  useEffect(() => {
    void Promise.all([
      deviceId(),
      loadMuteSwitch(storage, lessonId),
      reports.logFor(lessonId, seat),
    ]).then(([device, mute, voiceLog]) => setMemory({ device, mute, voiceLog }));
  }, [storage, reports, lessonId, seat]);
  return memory;
}
