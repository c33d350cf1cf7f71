import type { ReactElement } from 'react';
import { useLastWrapUp } from '../../../api/students';
import { Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDay, joinDetails } from '../../../i18n/format';
import { Labelled } from './Labelled';

/** The panel lists homework by itself, so this shows it only for a wrap-up that has nothing else. */
export function LastWrapUpBrief({ lessonId }: { lessonId: string }): ReactElement | null {
  const { t } = useTranslation();
  const wrapUp = useLastWrapUp(lessonId).data?.wrapUp;
  if (!wrapUp) return null;
  return (
    <Labelled label={joinDetails(t('students.lastWrapUp'), formatDay(wrapUp.startAt))}>
      <Text>{wrapUp.summary || wrapUp.homework.join('\n')}</Text>
    </Labelled>
  );
}
