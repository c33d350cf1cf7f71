import {
  keptKey,
  keptValue,
  RIDER_FIELD_SCHEMAS,
  type AnyFields,
  type KeptText,
} from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { useEntry } from '../../api/journal';
import { useTranslation } from '../../i18n';
import type { Entry } from '../../lib/journal/types';
import { makeStyles } from '../../theme';
import { Button } from '../controls/Button';
import { DeleteQuestion } from '../overlays/DeleteInSheet';
import { Column, Row } from '../layout/Layout';
import { Notice } from '../feedback/Notice';
import { Text } from '../display/Text';
import { fieldLabel, FieldValue } from './FieldValue';
import { useWrite } from './useWrite';

const PROSE = ['note', 'notes', 'cautions'];
const CHOICES = ['use', 'dismiss'] as const;

interface Props {
  entry: Entry;
  /** Called when the rider has changed a field, which a form around this would show stale. */
  onChanged?: () => void;
}

/** Both versions as one text, the earlier first, where the field is prose and has room for them. */
function joined(entry: Entry, { field, text }: KeptText): string | undefined {
  const current = (entry as AnyFields)[field];
  if (!PROSE.includes(field) || !text || typeof current !== 'string' || !current) return undefined;
  const both = `${text}\n\n${current}`;
  const fits = RIDER_FIELD_SCHEMAS[entry.kind].partial().safeParse({ [field]: both }).success;
  return fits ? both : undefined;
}

function KeptValue({ entry, kept, onChanged }: Props & { kept: KeptText }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { write } = useWrite();
  const [asking, setAsking] = useState<(typeof CHOICES)[number]>();
  const { field } = kept;
  const title = t('sync.kept.title', { field: fieldLabel(field) });
  const both = joined(entry, kept);
  const take = (value: unknown) => () =>
    write((journal) => journal.resolve(entry, [kept], { [field]: value }).then(onChanged));
  const saved = (entry as AnyFields)[field];
  const choices = {
    use: { choose: take(keptValue(kept)), loses: saved },
    dismiss: { choose: () => write((journal) => journal.resolve(entry, [kept])), loses: kept.text },
  };
  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.kept}>
      <Column gap="xxs">
        <Text variant="caption" color="secondary">
          {t('sync.kept.current', { field: fieldLabel(field) })}
        </Text>
        <FieldValue brief kind={entry.kind} field={field} value={saved} />
      </Column>
      <Column gap="xxs">
        <Text variant="caption" color="secondary">
          {title}
        </Text>
        <FieldValue kind={entry.kind} field={field} value={keptValue(kept)} />
      </Column>
      {asking ? (
        <DeleteQuestion
          question={t(`sync.kept.${asking}Question`)}
          onDelete={choices[asking].choose}
          onCancel={() => setAsking(undefined)}
        />
      ) : (
        <Row wrap gap="sm">
          {!!both && <Button small grow label={t('sync.kept.both')} onPress={take(both)} />}
          {CHOICES.map((name) => {
            const { choose, loses } = choices[name];
            const losesProse = PROSE.includes(field) && !!loses;
            return (
              <Button
                key={name}
                small
                grow
                variant="secondary"
                label={t(`sync.kept.${name}`)}
                onPress={losesProse ? () => setAsking(name) : choose}
              />
            );
          })}
        </Row>
      )}
    </Column>
  );
}

/** The values that lost to a later edit on another phone, for the rider to use or let go. */
export function KeptTextNotice({ entry: given, onChanged }: Props): ReactElement | null {
  const { t } = useTranslation();
  // A form holds its record as it was when it opened.
  const entry = useEntry(given.kind, given.id);
  if (!entry?.keptText?.length) return null;
  return (
    <Notice
      tone="waiting"
      icon="git-compare-outline"
      title={t('sync.kept.heading')}
      message={t('sync.kept.hint')}
    >
      {entry.keptText.map((kept) => (
        <KeptValue key={keptKey(kept)} entry={entry} onChanged={onChanged} kept={kept} />
      ))}
    </Notice>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  kept: { padding: space.gap, borderRadius: radius.sm, backgroundColor: colors.panel },
}));
