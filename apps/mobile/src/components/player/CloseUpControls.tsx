import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Segments } from '../controls/Segments';
import { Text } from '../display/Text';
import { ErrorNotice } from '../feedback/Notice';
import { Row } from '../layout/Layout';
import { PictureButton } from './PictureButton';
import type { RideViewChoice } from './useCloseUp';

interface Props {
  view: RideViewChoice;
}

/** Under a player: Wide or Close-up, or else how the close-up stands. Children go beside the choice. */
export function ViewSwitch({
  view,
  children,
}: Props & { children?: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (view.state === 'ready') {
    return (
      <Row gap="sm">
        <Segments
          label={t('player.closeUp.view')}
          options={(['wide', 'close'] as const).map((value) => ({
            value,
            label: t(`player.closeUp.${value}`),
          }))}
          value={view.close ? 'close' : 'wide'}
          style={styles.fill}
          onChange={(value) => view.setClose(value === 'close')}
        />
        {children}
      </Row>
    );
  }
  if (view.state === 'unasked') {
    return (
      <>
        <Button
          small
          variant="secondary"
          icon="scan-outline"
          label={t('player.closeUp.make')}
          busy={view.asking}
          onPress={view.ask}
        />
        <ErrorNotice error={view.error} />
      </>
    );
  }
  const pending = view.state === 'pending';
  const words = pending
    ? t('player.closeUp.pending')
    : view.reason && t(`player.closeUp.none.${view.reason}`);
  if (!words) return null;
  return (
    <Row gap="sm" role="status" style={styles.status}>
      {pending && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text variant="detail" color="secondary" style={styles.fill}>
        {words}
      </Text>
    </Row>
  );
}

/** The same over the picture, where a page has no room under it. */
export function ViewPill({ view }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, close, reason, error } = view;
  if (state === 'pending' || state === 'none') {
    if (state === 'none' && !reason) return null;
    return (
      <View role="status" style={styles.note}>
        <Text variant="caption">
          {t(state === 'pending' ? 'player.closeUp.making' : 'player.closeUp.noneShort')}
        </Text>
      </View>
    );
  }
  const ready = state === 'ready';
  const label = t(ready ? 'player.closeUp.close' : 'player.closeUp.make');
  return (
    <PictureButton
      {...(ready && { role: 'switch', 'aria-checked': close })}
      icon="scan-outline"
      corner="bottom"
      text={error ? errorMessage(error) : label}
      aria-label={label}
      lit={close}
      disabled={view.asking}
      onPress={() => (ready ? view.setClose(!close) : view.ask())}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  fill: { flex: 1 },
  status: { minHeight: size.field },
  note: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
