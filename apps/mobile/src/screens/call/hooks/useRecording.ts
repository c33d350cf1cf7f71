import { lessonTimes, sideOfSeat, type Lesson, type Seat } from '@railside/domain/lessons';
import { REPLAY_SIZES } from '@railside/domain/replays';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useReplay } from '../../../api/replays';
import { recordingSize } from '../../../device/replay/support';
import { takesWith } from '../../../device/replay/takes';
import { newId } from '../../../device/system/ids';
import { i18n } from '../../../i18n';
import type { Call } from '../../../lib/call/call';
import type { CallView } from '../../../lib/call/view';
import { Recorder, type RecorderState } from '../../../lib/replay/recorder';
import {
  recordingStanding,
  stillAgreed,
  type RecordingStanding,
} from '../../../lib/replay/standing';
import { lastStop } from '../../../lib/replay/stopOutbox';
import { useReplayOutboxes } from '../../../services/replays/ReplaysProvider';

interface Options {
  lesson: Lesson;
  seat: Seat;
  call: Call;
  view: CallView;
}

/** Runs the recorder of a coach's seat for as long as the call lasts. */
function useRecorder({ lesson, seat, call }: Options, agreedSince: number | null): RecorderState {
  const { stops, pieces } = useReplayOutboxes();
  const [recorder, setRecorder] = useState<Recorder | null>(null);
  const [state, setState] = useState<RecorderState>('idle');
  const [lessonId, startAt] = [lesson.id, lessonTimes(lesson).start];

  useEffect(() => {
    if (seat !== 'coach') return undefined;
    const made = new Recorder({
      ...{ call, startAt, startTake: takesWith(i18n.t('recording.voiceOnly')) },
      keep: ({ bytes, ...piece }) => pieces.add({ ...piece, id: newId(), lessonId }, bytes),
      onRiderStop: (at) => void stops.add({ lessonId, side: 'rider', at }),
      onFault: console.warn,
    });
    const unsubscribe = made.state.subscribe(() => setState(made.state.get().recorder));
    const release = pieces.yieldTo(() => call.view.phase);
    setRecorder(made);
    return () => {
      unsubscribe();
      void made.close().finally(release);
    };
  }, [seat, call, lessonId, startAt, stops, pieces]);

  useEffect(() => recorder?.setAgreed(agreedSince), [recorder, agreedSince]);
  useEffect(() => {
    call.askForDetail('replay', state === 'recording' && recordingSize() === REPLAY_SIZES[0]);
  }, [call, state]);
  return state;
}

export interface Recording {
  standing: RecordingStanding | null;
  /** It works with no signal. */
  stop: () => void;
}

/** A seat's part in the recording of its lesson. */
export function useRecording(options: Options): Recording {
  const { lesson, seat, call, view } = options;
  const side = sideOfSeat(seat);
  const { stops: outbox } = useReplayOutboxes();
  const { stops } = useSyncExternalStore(outbox.state.subscribe, outbox.state.get);
  const stoppedAt = { mine: lastStop(stops, lesson.id, side), any: lastStop(stops, lesson.id) };
  const { data: replay, isFetchedAfterMount, refetch } = useReplay(lesson.id);

  // An answer from an earlier visit is not enough to record on.
  const agreedSince = isFetchedAfterMount ? stillAgreed(replay, stoppedAt.any) : null;
  const recorder = useRecorder(options, agreedSince);
  const live = view.phase === 'live';
  const unconfirmed = !isFetchedAfterMount;
  useEffect(() => {
    if (unconfirmed) void refetch({ cancelRefetch: false });
  }, [unconfirmed, live, refetch]);
  useEffect(() => {
    call.set({ replay: { recorder, stoppedAt: stoppedAt.mine } });
  }, [call, recorder, stoppedAt.mine]);

  return {
    standing:
      view.secondsLeft === null
        ? null
        : recordingStanding({ side, view, replay, recorder, stoppedAt }),
    stop() {
      // This device reads the server's clock late, and the stop must not fall before the start.
      const at = Math.max(call.serverNow() ?? 0, replay?.agreedSince ?? 0);
      void outbox.add({ lessonId: lesson.id, side, at });
    },
  };
}
