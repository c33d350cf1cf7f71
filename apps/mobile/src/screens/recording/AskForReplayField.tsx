import type { LessonPlan } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useReplayOutlook } from '../../api/replays';
import { AskForReplay } from './AskForReplay';

interface Props {
  control: Control<LessonPlan>;
  providerId: string;
}

/** For the form of a lesson that is still to be booked. */
export function AskForReplayField({ control, providerId }: Props): ReactElement {
  const { field } = useController({ control, name: 'replay' });
  const outlook = useReplayOutlook(providerId).data?.outlook;
  return <AskForReplay asked={field.value ?? false} outlook={outlook} onChange={field.onChange} />;
}
