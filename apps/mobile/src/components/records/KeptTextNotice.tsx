import { RIDER_FIELD_SCHEMAS, type AnyFields, type KeptText } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import type { Entry } from '../../lib/journal/types';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { fieldName } from './labels';
import { useWrite } from './useWrite';

const PROSE = ['note', 'notes', 'cautions'];

/** Both versions as one text, where the field is prose and has room for them. */
function joined(entry: Entry, { field, text }: KeptText): string | undefined {
  if (!PROSE.includes(field)) return undefined;
  const both = [(entry as AnyFields)[field], text].filter(Boolean).join('\n\n');
  const fits = RIDER_FIELD_SCHEMAS[entry.kind].partial().safeParse({ [field]: both }).success;
  return fits ? both : undefined;
}

/** Text that another phone's edit displaced, for the rider to merge, restore or dismiss. */
export function KeptTextNotice({
  entry,
  onSettled,
}: {
  entry: Entry;
  onSettled?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { write } = useWrite();
  const all = entry.keptText ?? [];
  return (
    <>
      {all.map((kept) => {
        const both = joined(entry, kept);
        const keptText = all.filter((other) => other !== kept);
        const settle = (text?: string) => () =>
          write((journal) =>
            journal.update(entry, { keptText, [kept.field]: text }).then(onSettled),
          );
        return (
          <Notice
            key={`${kept.field}/${kept.version}`}
            tone="waiting"
            icon="git-compare-outline"
            title={t('sync.kept.title', { field: fieldName(kept.field) })}
            message={kept.text}
          >
            <Text variant="detail" color="secondary">
              {t('sync.kept.hint')}
            </Text>
            <Row wrap gap="sm">
              {!!both && <Button small grow label={t('sync.kept.both')} onPress={settle(both)} />}
              <Button
                small
                grow
                variant="secondary"
                label={t('sync.kept.use')}
                onPress={settle(kept.text)}
              />
              <Button
                small
                grow
                variant="secondary"
                label={t('sync.kept.dismiss')}
                onPress={settle()}
              />
            </Row>
          </Notice>
        );
      })}
    </>
  );
}
