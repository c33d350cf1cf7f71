import { compareRuns, type Timing } from '@railside/domain/records';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Text, Touchable } from '../../components';
import { differenceText, secondsText } from '../../components/records/resultLabels';
import { useTranslation } from '../../i18n';
import type { RideEntry } from '../../lib/journal/types';
import { makeStyles } from '../../theme';
import { useMarkNames } from './markNames';

interface Props {
  ride: RideEntry;
  timings: [Timing, Timing];
  /** Makes these two moments the starting points of the two videos. */
  onLineUp: (firstSec: number, secondSec: number) => void;
}

/** Lines two timed runs up at their starts, and shows where the first lost or gained time. */
export function RunComparison({ ride, timings: [first, second], onLineUp }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useMarkNames(ride);
  const lineUp = (mark: number): void =>
    onLineUp(first.marksSec[mark] ?? 0, second.marksSec[mark] ?? 0);
  const lineUpStarts = useEffectEvent(() => lineUp(0));
  useEffect(() => lineUpStarts(), []);

  const legs = compareRuns(first, second);
  if (!legs) {
    return (
      <Text variant="detail" color="secondary" center>
        {t('stopwatch.unlike')}
      </Text>
    );
  }
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.legs}>
      <Text variant="caption" color="secondary" style={styles.whose}>
        {t('stopwatch.firstRun')}
      </Text>
      {legs.map(({ legSec, otherSec, lostSec }, index) => {
        const to = t('stopwatch.to', { mark: nameOf(index + 1) });
        const times = { first: secondsText(legSec, 2), second: secondsText(otherSec, 2) };
        return (
          <Touchable
            key={index}
            aria-label={t('stopwatch.legCompared', { to, ...times })}
            style={styles.leg}
            onPress={() => lineUp(index)}
          >
            <Text variant="caption" color="secondary" center>
              {to}
            </Text>
            <Text
              variant="row"
              center
              color={lostSec > 0 ? 'faultInk' : lostSec < 0 ? 'good' : 'ink'}
            >
              {differenceText(lostSec, 2)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  strip: { flexGrow: 0 },
  legs: { flexGrow: 1, gap: space.xs },
  whose: { alignSelf: 'center', maxWidth: size.field },
  leg: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
