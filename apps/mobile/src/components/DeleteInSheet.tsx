import { useState, type ReactElement } from 'react';
import { useTranslation } from '../i18n';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  question: string;
  onDelete: () => unknown;
}

/** A sheet's Delete. It asks in place, as iOS can leave a modal stuck when two close together. */
export function DeleteInSheet({ question, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const label = t('common.delete');
  if (!asking) {
    return (
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={label}
        onPress={() => setAsking(true)}
      />
    );
  }
  return (
    <Column>
      <Text variant="row" center role="alert">
        {question}
      </Text>
      <Row gap="sm">
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setAsking(false)}
        />
        <Button grow variant="danger" label={label} onPress={onDelete} />
      </Row>
    </Column>
  );
}
