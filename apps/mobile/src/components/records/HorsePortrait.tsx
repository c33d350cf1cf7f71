import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { HorseEntry } from '../../lib/journal/types';
import { makeStyles, useTheme } from '../../theme';
import { HorseMark } from '../display/HorseMark';
import { MediaImage } from '../media/MediaImage';

/** Fills its parent with the horse's photo, or with the horse mark while there is none to show. */
export function HorsePortrait({ horse }: { horse: HorseEntry }): ReactElement {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const mark = (
    <LinearGradient colors={[colors.track, colors.panel]} style={styles.fill}>
      <HorseMark size={size.button} color={horse.retired ? 'secondary' : 'accent'} />
    </LinearGradient>
  );
  return <MediaImage mediaKey={horse.photoKey} fallback={mark} />;
}

const useStyles = makeStyles(() => ({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
