import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { errorMessage } from '../i18n/errors';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function show(type: keyof typeof LOOKS, text1: string, text2?: string): void {
  Toast.show({ type, text1, text2, onPress: () => Toast.hide() });
}

export const toast = {
  success: (title: string, detail?: string): void => show('success', title, detail),
  info: (title: string, detail?: string): void => show('info', title, detail),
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
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Touchable role="alert" onPress={onPress} style={styles.card}>
      <Row>
        <Icon {...LOOKS[type as keyof typeof LOOKS]} />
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
  );
}

const renderCard = (params: ToastConfigParams<unknown>): ReactElement => <ToastCard {...params} />;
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
    padding: space.gap,
    borderRadius: radius.button,
    borderWidth: size.hairline,
    borderColor: colors.frame,
    backgroundColor: colors.field,
  },
}));
