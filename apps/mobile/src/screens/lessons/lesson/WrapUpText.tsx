import type { WrapUp } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';

export function WrapUpText({ wrapUp: { summary, homework } }: { wrapUp: WrapUp }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!!summary && <Text selectable>{summary}</Text>}
      {homework.length > 0 && (
        <Text variant="label" color="accent">
          {t('booking.wrapUp.homework')}
        </Text>
      )}
      {homework.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="arrow-forward-circle-outline" />
          <Column grow>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </>
  );
}
