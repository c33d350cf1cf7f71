import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { marksAt } from '../../lib/player/highlights';
import type { RidePlayer } from '../../lib/player/ridePlayer';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { useEngineState } from '../player';
import { NOTE_COLORS, type PlayableMark } from './marks';

interface Props {
  player: RidePlayer;
  marks: PlayableMark[];
  /** How many highlights there are, to say which one is playing. */
  highlights?: number;
}

/** Over the picture: what the coach noted about the moment that is showing. */
export function MarkWords({ player, marks, highlights }: Props): ReactElement | null {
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
  return (
    <View testID="mark-words" style={styles.words}>
      {index !== undefined && !!highlights && (
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
          {t('player.replay.highlight', { number: index + 1, total: highlights })}
        </Text>
      )}
      {shown.map(({ note }) => (
        <Text
          key={note.id}
          variant="label"
          numberOfLines={shown.length > 1 ? 1 : 2}
          maxFontSizeMultiplier={1.2}
        >
          <Text variant="label" color={NOTE_COLORS[note.kind]} maxFontSizeMultiplier={1.2}>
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
