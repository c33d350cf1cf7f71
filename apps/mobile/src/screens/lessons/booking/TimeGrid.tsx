import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip, Column, Row, Segments } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatTime, formatWith } from '../../../i18n/format';
import { makeStyles, useTheme } from '../../../theme';

/** A day with more starts than this is shown a part at a time. */
const MOST_AT_ONCE = 12;
const PARTS = ['morning', 'afternoon', 'evening'] as const;
type Part = (typeof PARTS)[number];

function partOf(start: string): Part {
  const hour = new Date(start).getHours();
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** On the night that this phone's clocks go back, two starts read alike without their zone's name. */
function labeller(starts: string[]): (start: string) => string {
  const repeats = new Set(starts.map((start) => formatTime(start))).size < starts.length;
  const zoned = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' } as const;
  return (start) => (repeats ? formatWith(start, zoned) : formatTime(start));
}

interface Props {
  /** One day's free starts. */
  starts: string[];
  selected: string | undefined;
  onSelect: (start: string) => void;
}

export function TimeGrid({ starts, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const [chosenPart, setPart] = useState(selected ? partOf(selected) : undefined);
  const parts = PARTS.filter((part) => starts.some((start) => partOf(start) === part));
  const part = parts.find((one) => one === chosenPart) ?? parts[0];
  const split = starts.length > MOST_AT_ONCE && parts.length > 1;
  const shown = split ? starts.filter((start) => partOf(start) === part) : starts;
  const label = labeller(starts);
  const across = fontScale > 1 && width / fontScale < size.narrow ? 2 : 3;
  const rows = Array.from({ length: Math.ceil(shown.length / across) }, (_, row) =>
    Array.from({ length: across }, (_, column) => shown[row * across + column]),
  );
  return (
    <>
      {split && part && (
        <Segments
          label={t('booking.slots.partOfDay')}
          options={parts.map((value) => ({ value, label: t(`booking.slots.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      )}
      <Column gap="sm" role="radiogroup" aria-label={t('booking.slots.times')}>
        {rows.map((row) => (
          <Row key={row[0]} gap="sm" align="stretch">
            {row.map((start, column) =>
              start ? (
                <Chip
                  key={start}
                  role="radio"
                  label={label(start)}
                  selected={start === selected}
                  onPress={() => onSelect(start)}
                  style={styles.cell}
                />
              ) : (
                <View key={column} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xs },
}));
