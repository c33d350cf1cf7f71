import { INTERVALS, type Interval } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { Segments } from '../../../components';
import { useTranslation } from '../../../i18n';

/** The weeks between lessons, or 0 for a single lesson. */
export type Repetition = 0 | Interval;

export function RepeatField(props: {
  value: Repetition;
  onChange: (value: Repetition) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = ([0, ...INTERVALS] as const).map((value) => ({
    value,
    label: t(`series.repeat.every${value}`),
  }));
  return <Segments label={t('series.repeat.label')} options={options} {...props} />;
}
