import {
  SIMILAR_CHOICES,
  type ImportOptions,
  type ImportReport,
  type SimilarChoice,
} from '@railside/domain/imports';
import type { ReactElement } from 'react';
import { Card, ChipGroup, Column, Section, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { FewAtATime } from './FewAtATime';
import { rideText, type RowText } from './rowTexts';

type Choices = Pick<ImportOptions, 'similar' | 'choices'>;

interface Props {
  report: ImportReport;
  chosen: Choices;
  onChange: (chosen: Choices) => void;
}

function Version({ label, text }: { label: string; text: RowText }): ReactElement {
  return (
    <Column gap="xxs">
      <Text variant="caption" color="accent">
        {label}
      </Text>
      <Text variant="row">{text.title}</Text>
      <Text variant="detail" color="secondary">
        {text.details}
      </Text>
      {!!text.note && <Text variant="detail">{text.note}</Text>}
    </Column>
  );
}

/** Rows that are probably in the journal already, each beside that ride, for the rider to decide. */
export function SimilarRides({ report, chosen, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { similar = 'skip', choices = {} } = chosen;
  const count = report.similarRows;
  if (count === 0) return null;
  const options = SIMILAR_CHOICES.map((value) => ({ value, label: t(`imports.choices.${value}`) }));
  const choose = (key: string, choice: SimilarChoice): void =>
    onChange({ similar, choices: { ...choices, [key]: choice } });
  return (
    <Section title={t('imports.similar', { count })}>
      {count > 1 && (
        <>
          <Text color="secondary">{t('imports.forAll')}</Text>
          <ChipGroup
            label={t('imports.forAll')}
            options={options}
            selected={Object.values(choices).every((each) => each === similar) ? similar : null}
            onPress={(choice) => onChange({ similar: choice, choices: {} })}
          />
        </>
      )}
      <FewAtATime items={report.similar} count={count}>
        {({ key, file, journal }) => (
          <Card key={key}>
            <Version label={t('imports.inJournal')} text={rideText(journal)} />
            <Version label={t('imports.inFile', { row: file.row })} text={rideText(file)} />
            <ChipGroup
              label={t('imports.inFile', { row: file.row })}
              options={options}
              selected={choices[key] ?? similar}
              onPress={(choice) => choose(key, choice)}
            />
          </Card>
        )}
      </FewAtATime>
    </Section>
  );
}
