import type { Lesson, Seat } from '@railside/domain/lessons';
import type { Call } from '../../../lib/call/call';
import type { CallView } from '../../../lib/call/view';
import type { Devices } from '../hooks/useDevices';
import type { Recording } from '../hooks/useRecording';

export interface RoomProps {
  lesson: Lesson;
  seat: Seat;
  devices: Devices;
  call: Call;
  view: CallView;
  recording: Recording;
}
