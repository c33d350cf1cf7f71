import type { Seat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ArenaCheck } from './check/ArenaCheck';
import { LessonVisit } from './LessonVisit';
import { WithDevices } from './WithDevices';

export function ArenaCheckScreen({ route }: ScreenProps<'ArenaCheck'>): ReactElement {
  const { t } = useTranslation();
  const seat: Seat = useUser().role === 'provider' ? 'coach' : 'camera';
  const lessonId = route.params?.lessonId;
  if (lessonId) return <LessonVisit key={lessonId} lessonId={lessonId} seat={seat} checkFirst />;
  return (
    <WithDevices seat={seat} title={t('call.check.title')}>
      {(devices) => <ArenaCheck seat={seat} devices={devices} />}
    </WithDevices>
  );
}
