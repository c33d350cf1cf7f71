import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastExtras, ToastKind } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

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
}: ToastConfigParams<ToastExtras>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View style={styles.card}>
      <Touchable role="alert" onPress={onPress} style={styles.message}>
        <Row>
          {!onUndo && <Icon {...LOOKS[type as ToastKind]} />}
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

const renderCard = (params: ToastConfigParams<ToastExtras>): ReactElement => (
  <ToastCard {...params} />
);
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
