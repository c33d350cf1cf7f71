import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { toast } from '../../../components';
import { holdForeground, releaseForeground } from '../../../device/background/foregroundService';
import { keepSoundRunning } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import { openRooms } from '../../../lib/call/openRooms';
import { useRecording } from '../hooks/useRecording';
import { CoachRoom } from './CoachRoom';
import { PocketRoom } from './PocketRoom';
import { RiderRoom } from './RiderRoom';
import type { RoomProps } from './types';

const ROOMS = { coach: CoachRoom, camera: RiderRoom, pocket: PocketRoom };

/** What every seat needs while it is in a call. */
export function Room(props: Omit<RoomProps, 'recording'>): ReactElement {
  const { t } = useTranslation();
  const { lesson, seat, view } = props;

  useEffect(() => {
    const notice = { title: t('call.room.title'), body: t('call.room.ongoing') };
    holdForeground('lesson', notice).catch(console.warn);
    return () => void releaseForeground('lesson').catch(console.warn);
  }, [t]);

  useEffect(() => {
    openRooms.add(lesson.id);
    return () => void openRooms.delete(lesson.id);
  }, [lesson.id]);

  const { stream } = props.devices.capture;
  useEffect(() => keepSoundRunning(stream), [stream]);

  // Android's back gesture is easily made by a glove or a pocket.
  const inCall = view.phase === 'live' || view.phase === 'reconnecting';
  usePreventRemove(inCall, () => toast.info(t('call.room.holdHint')));

  const recording = useRecording(props);
  const SeatRoom = ROOMS[seat];
  return (
    <>
      <StatusBar hidden={seat !== 'pocket'} style="light" />
      <SeatRoom {...props} recording={recording} />
    </>
  );
}
