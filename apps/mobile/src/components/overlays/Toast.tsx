import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

/** Long enough to read it, see the slip and reach the button in gloves. */
const UNDO_MS = 10_000;

interface Extras {
  onUndo?: () => unknown;
}

function show(type: keyof typeof LOOKS, text1: string, text2?: string, props: Extras = {}): void {
  const visibilityTime = props.onUndo && UNDO_MS;
  Toast.show({ type, text1, text2, props, visibilityTime, onPress: () => Toast.hide() });
}

export const toast = {
  success: (title: string, detail?: string): void => show('success', title, detail),
  info: (title: string, detail?: string): void => show('info', title, detail),
  /** A success that can be taken back, for an action that asks no question first. */
  undoable: (title: string, detail: string, onUndo: () => unknown): void =>
    show('success', title, detail, { onUndo }),
  /** Takes words, or an error to put into words. */
  error: (error: unknown): void =>
    show('error', typeof error === 'string' ? error : errorMessage(error)),
};

const LOOKS = {
  success: { name: 'checkmark-circle', color: 'good' },
  info: { name: 'notifications', color: 'accent' },
  error: { name: 'alert-circle', color: 'faultInk' },
} as const;

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
  onPress,
  props: { onUndo },
}: ToastConfigParams<Extras>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View style={styles.card}>
      <Touchable role="alert" onPress={onPress} style={styles.message}>
        <Row>
          {!onUndo && <Icon {...LOOKS[type as keyof typeof LOOKS]} />}
          <Column grow gap="xxs">
            <Text variant="row">{text1}</Text>
            {!!text2 && (
              <Text variant="detail" color="secondary">
                {text2}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      {onUndo && (
        <Button
          small
          variant="plain"
          label={t('common.undo')}
          style={styles.undo}
          onPress={() => {
            Toast.hide();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

const renderCard = (params: ToastConfigParams<Extras>): ReactElement => <ToastCard {...params} />;
const config: ToastConfig = { success: renderCard, info: renderCard, error: renderCard };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { size, space } = useTheme();
  // Under the header, so that a toast never covers Back.
  return <Toast config={config} topOffset={top + size.header + space.sm} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    width: '90%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    borderRadius: radius.button,
    borderWidth: size.hairline,
    borderColor: colors.frame,
    backgroundColor: colors.field,
  },
  message: { flex: 1, padding: space.gap },
  undo: { minWidth: size.glove, marginRight: space.xs },
}));
