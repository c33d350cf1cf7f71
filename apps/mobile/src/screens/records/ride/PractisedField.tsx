import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useChecklist } from '../../../api/journal';
import { Field, SwitchRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { openItems } from '../../../lib/journal/coaching';
import type { RideControl } from './controls';

/** The horse's checklist, offered for ticking. Draws nothing when it is empty. */
export function PractisedField({ control }: RideControl): ReactElement | null {
  const { t } = useTranslation();
  const horseId = useWatch({ control, name: 'horseId' });
  const { field } = useController({ control, name: 'workedOn' });
  const ticked = field.value ?? [];
  const all = useChecklist();
  const items = new Set([
    ...openItems(all, horseId),
    ...all.filter(({ id }) => ticked.includes(id)),
  ]);
  if (items.size === 0) return null;
  return (
    <Field label={t('records.rideForm.practised')}>
      {[...items].map(({ id, text, coachName }) => (
        <SwitchRow
          checkbox
          key={id}
          label={text}
          hint={coachName ? t('records.checklist.from', { name: coachName }) : undefined}
          value={ticked.includes(id)}
          onChange={(on) =>
            field.onChange(on ? [...ticked, id] : ticked.filter((other) => other !== id))
          }
        />
      ))}
    </Field>
  );
}
