import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';

interface Props {
  question: string;
  onDelete: () => unknown;
}

/** Asks in place, as iOS can leave a modal stuck when two close together. */
export function DeleteQuestion(props: Props & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant="row" center role="alert">
        {props.question}
      </Text>
      <Row gap="sm">
        <Button grow variant="secondary" label={t('common.cancel')} onPress={props.onCancel} />
        <Button grow variant="danger" label={t('common.delete')} onPress={props.onDelete} />
      </Row>
    </Column>
  );
}

/** A sheet's Delete, which asks first. */
export function DeleteInSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return asking ? (
    <DeleteQuestion {...props} onCancel={() => setAsking(false)} />
  ) : (
    <Button
      variant="plainDanger"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() => setAsking(true)}
    />
  );
}
