import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Button } from '../controls/Button';
import { GradientFrame } from '../layout/Card';
import { ErrorNotice } from '../feedback/Notice';
import { Text } from '../display/Text';

export interface QuestionProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last confirmation failed. */
  error?: unknown;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function useDiscardQuestion(): Omit<QuestionProps, 'onConfirm' | 'onClose'> {
  const { t } = useTranslation();
  return {
    destructive: true,
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
  };
}

/** A dialog's card. */
export function Question(props: QuestionProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, destructive, busy, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GradientFrame flush style={styles.frame}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Text variant="section" center>
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" center>
            {message}
          </Text>
        )}
        {props.children}
        <ErrorNotice error={props.error} />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          busy={busy}
          onPress={props.onConfirm}
          style={styles.confirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </ScrollView>
    </GradientFrame>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  frame: { width: '100%', maxWidth: size.dialog, flexShrink: 1, marginVertical: space.gutter },
  content: { padding: space.gutter, gap: space.gap },
  confirm: { marginTop: space.sm },
}));
