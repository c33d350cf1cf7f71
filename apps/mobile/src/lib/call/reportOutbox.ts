import { isRefusedForGood } from '@railside/client/api';
import type { AttendanceReport, Seat } from '@railside/domain/lessons';
import type { KeyValueStore } from '../keyValueStore';
import { VoiceLog, type Unreported } from './voiceLog';

const REPORTS_PREFIX = 'call/reports/';

interface Ports {
  storage: KeyValueStore;
  send: (lessonId: string, report: AttendanceReport) => Promise<unknown>;
}

interface Entry {
  lessonId: string;
  seat: Seat;
  log: VoiceLog;
  /** The seat has been sat in since the server last took a report of it. */
  owed: boolean;
}

/**
 * What each seat has still to tell the server about a lesson. It is on disk from the moment of
 * joining, so that it is sent after a hang-up, a lost call, a reload or a kill alike.
 */
export class ReportOutbox {
  private readonly ports: Ports;
  private readonly entries = new Map<string, Entry>();
  private readonly loaded: Promise<void>;
  private sending = false;

  constructor(ports: Ports) {
    this.ports = ports;
    this.loaded = this.load().catch(() => undefined);
  }

  /** The seat's log, with whatever an earlier call left unreported. */
  async logFor(lessonId: string, seat: Seat): Promise<VoiceLog> {
    await this.loaded;
    const key = `${REPORTS_PREFIX}${lessonId}/${seat}`;
    return (this.entries.get(key) ?? this.add(key, { lessonId, seat })).log;
  }

  /** Reports each seat that has been left. What gets no answer stays for the next time. */
  async flush(): Promise<void> {
    await this.loaded;
    if (this.sending) return;
    this.sending = true;
    for (const [key, entry] of this.entries) {
      if (entry.owed && !entry.log.inUse) await this.report(key, entry).catch(() => undefined);
    }
    this.sending = false;
  }

  private async report(key: string, entry: Entry): Promise<void> {
    const { lessonId, seat, log } = entry;
    const { stays } = log;
    await this.ports.send(lessonId, { seat, ...log.unreported() }).catch((error: unknown) => {
      if (!isRefusedForGood(error)) throw error;
    });
    if (log.stays !== stays) return;
    entry.owed = false;
    log.confirm(Infinity);
    await this.ports.storage.remove(key);
  }

  private async load(): Promise<void> {
    for (const [key, text] of await this.ports.storage.entries(REPORTS_PREFIX)) {
      const { lessonId, seat, ...kept } = JSON.parse(text) as AttendanceReport & {
        lessonId: string;
      };
      this.add(key, { lessonId, seat }, kept);
    }
  }

  private add(key: string, of: Pick<Entry, 'lessonId' | 'seat'>, kept?: Unreported): Entry {
    const log = new VoiceLog(kept, () => {
      entry.owed = true;
      // A full disk must not stop the call, or the report.
      this.ports.storage
        .set(key, JSON.stringify({ ...of, ...log.unreported() }))
        .catch(() => undefined);
      if (!log.inUse) void this.flush();
    });
    const entry = { ...of, log, owed: kept !== undefined };
    this.entries.set(key, entry);
    return entry;
  }
}
