import type { ReactElement } from 'react';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/routes';
import { useNoDownloads } from '../../services/offline/downloads';
import { LessonVisit } from './LessonVisit';

export function RoomScreen({ route: { params } }: ScreenProps<'Room'>): ReactElement {
  useNoDownloads();
  const riderSeat = params.seat === 'pocket' ? 'pocket' : 'camera';
  const seat = useUser().role === 'provider' ? 'coach' : riderSeat;
  return <LessonVisit key={`${params.lessonId} ${seat}`} lessonId={params.lessonId} seat={seat} />;
}
