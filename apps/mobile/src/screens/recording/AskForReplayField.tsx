import type { LessonPlan } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useReplayOutlook } from '../../api/replays';
import { Card } from '../../components';
import { AskForReplay } from './AskForReplay';

interface Props {
  control: Control<LessonPlan>;
  providerId: string;
}

/** For the form of a lesson that is still to be booked, or of a standing lesson. */
export function AskForReplayField({ control, providerId }: Props): ReactElement {
  const { field } = useController({ control, name: 'replay' });
  const outlook = useReplayOutlook(providerId).data?.outlook;
  return (
    <Card>
      <AskForReplay asked={field.value ?? false} outlook={outlook} onChange={field.onChange} />
    </Card>
  );
}
