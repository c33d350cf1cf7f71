import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePane } from '../../components';
import { PlayerFrame } from '../../components/player';
import { makeStyles } from '../../theme';

/** What the header leaves of a sideways phone's height. */
const SIDEWAYS_SHARE = 0.72;

/** A phone held sideways has room for the controls only beside the player. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return !usePane().wide && width > height;
}

/** A player with its `children` under it, or beside it on a phone that is held sideways. */
export function PlayerAndTools({
  children,
  ...frame
}: ComponentProps<typeof PlayerFrame>): ReactElement {
  const sideways = useSideways();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  // One tree for both ways up, so that turning the phone keeps the picture.
  return (
    <View style={[styles.parts, sideways && styles.sideBySide]}>
      <View style={sideways && styles.half}>
        <PlayerFrame {...frame} maxHeight={sideways ? height * SIDEWAYS_SHARE : undefined} />
      </View>
      <View style={[styles.parts, sideways && styles.half]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  parts: { gap: space.gap },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
}));
