import type { LessonPlan } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useReplayOutlook } from '../../api/replays';
import { Card, Notice } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { AskForReplay } from './AskForReplay';

interface Props {
  control: Control<LessonPlan>;
  providerId: string;
  standing: boolean;
}

/** For the form of a lesson that is still to be booked, or of a standing lesson. */
export function AskForReplayField({ control, providerId, standing }: Props): ReactElement {
  const { t } = useTranslation();
  const { youngRider: name } = useUser();
  const { field } = useController({ control, name: 'replay' });
  const outlook = useReplayOutlook(providerId).data?.outlook;
  if (standing && name) {
    return <Notice icon="videocam-outline" message={t('youngRider.replay.eachTime', { name })} />;
  }
  return (
    <Card>
      <AskForReplay asked={field.value ?? false} outlook={outlook} onChange={field.onChange} />
    </Card>
  );
}
