import { useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';

const HOLD_MS = 1200;

/** A brush of a glove or a muzzle can't end a lesson. A screen reader's double tap can. */
export function HoldToEnd({ hint, onEnd }: { hint: string; onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [held] = useState(() => new Animated.Value(0));
  const fillTo = (toValue: number, duration: number): void =>
    Animated.timing(held, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
  return (
    <Touchable
      aria-label={t('call.room.holdToEnd')}
      accessibilityHint={hint}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onEnd}
      delayLongPress={HOLD_MS}
      onLongPress={onEnd}
      onPressIn={() => fillTo(1, HOLD_MS)}
      onPressOut={() => fillTo(0, 0)}
      style={styles.button}
    >
      <Animated.View
        style={[
          styles.fill,
          { width: held.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] }) },
        ]}
      />
      <Text variant="button" center selectable={false}>
        {t('call.room.holdToEnd')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.glove,
    paddingHorizontal: space.gutter,
    borderRadius: radius.round,
    backgroundColor: colors.faultFill,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
}));
