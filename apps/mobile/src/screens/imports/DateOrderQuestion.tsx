import { DATE_ORDERS, type DateOrder, type DateQuestion } from '@railside/domain/imports';
import type { ReactElement } from 'react';
import { Column, ListRow, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatFullDate } from '../../i18n/format';

interface Props {
  question: DateQuestion;
  onAnswer: (order: DateOrder) => void;
}

export function DateOrderQuestion({ question, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant="headline">{t('imports.whichDate', { value: question.value })}</Text>
      <Text color="secondary">{t('imports.whichDateHint')}</Text>
      {DATE_ORDERS.map((order) => (
        <ListRow
          key={order}
          icon="calendar-outline"
          title={formatFullDate(question[order])}
          subtitle={t(`imports.orders.${order}`)}
          onPress={() => onAnswer(order)}
        />
      ))}
    </Column>
  );
}
