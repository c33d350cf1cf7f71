import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { makeStyles } from '../../../theme';
import { Stage } from '../stage/Stage';
import { CoachPanel } from './CoachPanel';
import { Controls } from './Controls';
import type { RoomProps } from './types';

/** The rider's picture, with the horse's card and the notes beside it or, held upright, below it. */
export function CoachRoom(props: RoomProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  useScreenAwake();
  const wide = width > height;
  return (
    <View style={[styles.room, wide && styles.beside]}>
      <Stage {...props} wide={wide} />
      <SafeAreaView
        edges={wide ? ['top', 'right', 'bottom'] : ['bottom']}
        style={wide ? styles.side : styles.below}
      >
        <CoachPanel lesson={props.lesson} secondsIn={props.view.secondsIn} />
        {!wide && (
          <View style={styles.controls}>
            <Controls {...props} />
          </View>
        )}
      </SafeAreaView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  room: { flex: 1, backgroundColor: colors.page },
  beside: { flexDirection: 'row' },
  side: { width: '32%', maxWidth: size.narrow },
  below: { flex: 1.3 },
  controls: { padding: space.gap },
}));
