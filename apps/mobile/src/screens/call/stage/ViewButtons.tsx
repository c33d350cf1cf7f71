import type { ReactElement } from 'react';
import { Chip, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { Viewfinder, ViewfinderState } from '../../../lib/call/viewfinder';
import { makeStyles } from '../../../theme';
import { Badge, Fact } from '../room/Badge';
import { useFinderState } from './useViewfinder';

export function ZoomButton({ finder }: { finder: Viewfinder }): ReactElement {
  const { t } = useTranslation();
  const scale = useFinderState(finder, ({ zoom }) => Math.round(zoom.scale * 10) / 10);
  const times = `${formatNumber(scale, { minimumFractionDigits: 1 })}×`;
  return (
    <Touchable
      repeatable
      aria-label={t('call.coach.zoom', { times })}
      onPress={() => finder.stepZoom()}
    >
      <Badge>
        <Fact text={times} />
      </Badge>
    </Touchable>
  );
}

export function FollowButton({
  finder,
  onPress,
}: {
  finder: Viewfinder;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const on = useFinderState(finder, ({ mode }) => mode === 'following');
  return (
    <Chip
      icon="scan-outline"
      label={t('call.follow.title')}
      selected={on}
      onPress={onPress}
      style={[styles.round, !on && styles.floating]}
    />
  );
}

function hintFor({ mode, found, horses }: ViewfinderState) {
  if (mode !== 'following') return mode === 'held' ? 'held' : null;
  if (horses.length > 1) return 'choose';
  return found ? 'following' : 'looking';
}

/** What Follow is doing, and what the coach can do about it. */
export function FollowHint({
  finder,
  brief,
}: {
  finder: Viewfinder;
  /** Leaves out what is only of use at a keyboard. */
  brief: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const hint = useFinderState(finder, hintFor);
  if (!hint || (brief && (hint === 'following' || hint === 'held'))) return null;
  return (
    <Badge small>
      <Text variant="caption">{t(`call.follow.hints.${hint}`)}</Text>
    </Badge>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  round: { borderRadius: radius.round },
  floating: { backgroundColor: colors.overlay },
}));
