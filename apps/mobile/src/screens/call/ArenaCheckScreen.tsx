import type { Seat } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useNoDownloads } from '../../services/offline/downloads';
import { checkFor } from './check/checks';
import { LessonVisit } from './LessonVisit';
import { WithDevices } from './WithDevices';

export function ArenaCheckScreen({ route, navigation }: ScreenProps<'ArenaCheck'>): ReactElement {
  useNoDownloads();
  const { t } = useTranslation();
  const seat: Seat = useUser().role === 'provider' ? 'coach' : 'camera';
  const lessonId = route.params?.lessonId;
  // Joining is noted in the address, so that a reload in mid-lesson goes straight back to the call.
  const [checkFirst] = useState(!route.params?.joined);
  if (lessonId) {
    const onJoin = (): void => navigation.setParams({ joined: 'yes' });
    return (
      <LessonVisit
        key={lessonId}
        lessonId={lessonId}
        seat={seat}
        checkFirst={checkFirst}
        onJoin={onJoin}
      />
    );
  }
  const { Check, title } = checkFor(seat);
  return (
    <WithDevices seat={seat} title={t(title)}>
      {(devices) => <Check devices={devices} />}
    </WithDevices>
  );
}
