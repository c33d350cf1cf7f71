import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { marksAt } from '../../lib/player/highlights';
import type { RidePlayer } from '../../lib/player/ridePlayer';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { useEngineState } from '../player';
import { NOTE_COLORS, type PlayableMark } from './marks';

/** Two lines of this stay above the rider's head in a close-up on a small phone. */
const SMALL = { variant: 'caption', maxFontSizeMultiplier: 1.2 } as const;

interface Props {
  player: RidePlayer;
  marks: PlayableMark[];
  /** How many highlights there are, to say which one is playing. */
  highlights?: number;
}

/** Over the picture: what the coach noted about the moment that is showing. */
export function MarkWords({ player, marks, highlights = 0 }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = useEngineState(player.state, ({ spanIndex }) => spanIndex);
  const ids = useEngineState(player.state, ({ positionSec }) =>
    marksAt(marks, positionSec)
      .map(({ note }) => note.id)
      .join(),
  );
  const shown = marks.filter(({ note }) => ids.includes(note.id));
  if (shown.length === 0) return null;
  const count =
    index !== undefined &&
    highlights > 1 &&
    t('player.replay.highlight', { number: index + 1, total: highlights });
  return (
    <View testID="mark-words" style={styles.words}>
      {shown.map(({ note }, line) => (
        <Text key={note.id} {...SMALL} numberOfLines={shown.length > 1 ? 1 : 2}>
          {line === 0 && count && <Text {...SMALL} color="secondary">{`${count}  `}</Text>}
          <Text {...SMALL} color={NOTE_COLORS[note.kind]}>
            {t(`lessons.notes.${note.kind}`)}
          </Text>
          {!!note.text && `  ${note.text}`}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  // At the top, because a coach looks at the horse's legs.
  words: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    maxWidth: '72%',
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
