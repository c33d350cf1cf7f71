import type { HorseCard as Card, HorseFields } from '@railside/domain/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Card as Surface } from '../layout/Card';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { Notice } from '../feedback/Notice';
import { Pill } from '../display/Pill';
import { Text } from '../display/Text';
import { disciplineName, horseDetails } from './labels';

/** A horse's particulars, under its name. Children are further pills. */
export function HorseFacts({
  horse,
  children,
}: PropsWithChildren<{ horse: HorseFields }>): ReactElement {
  const details = horseDetails(horse);
  return (
    <Column gap="sm">
      {!!details && (
        <Text variant="detail" color="secondary">
          {details}
        </Text>
      )}
      <Row wrap gap="xs">
        {horse.discipline && <Pill label={disciplineName(horse.discipline)} />}
        {!!horse.level && <Pill tone="neutral" label={horse.level} />}
        {children}
      </Row>
    </Column>
  );
}

function Items({ title, items }: { title: string; items: Card['items'] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {title}
      </Text>
      {items.map(({ id, text, done }) => (
        <Row key={id} gap="sm" align="flex-start">
          <Icon
            name={done ? 'checkmark-circle' : 'ellipse-outline'}
            color={done ? 'good' : 'accent'}
          />
          <Column grow>
            <Text color={done ? 'secondary' : 'ink'}>{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** The provider's view of the horse that they are coaching. */
export function HorseCard({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const { items, ...horse } = card;
  return (
    <Surface>
      <Column gap="xs">
        <Row gap="sm">
          <Icon name="horse" />
          <Column grow>
            <Text variant="section">{horse.name}</Text>
          </Column>
        </Row>
        <HorseFacts horse={horse} />
      </Column>
      {!!horse.cautions && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          title={t('records.fields.cautions')}
          message={horse.cautions}
        />
      )}
      <Items title={t('records.horse.homework')} items={items.filter((item) => item.homework)} />
      <Items
        title={t('records.horse.sharedItems')}
        items={items.filter((item) => !item.homework)}
      />
    </Surface>
  );
}
