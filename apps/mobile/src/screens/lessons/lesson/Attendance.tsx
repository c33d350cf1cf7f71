import {
  clipSpans,
  entriesOf,
  lessonTimes,
  type AttendanceEntry,
  type Lesson,
  type Span,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAttendance } from '../../../api/lessons';
import { Card, Column, QueryView, Row, Section, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../i18n/format';
import { makeStyles, useTheme, type ColorName } from '../../../theme';

interface LaneProps {
  label: string;
  spans: Span[];
  booked: Span;
  color: ColorName;
}

function Lane({ label, spans, booked, color }: LaneProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const share = (ms: number): `${number}%` => `${(100 * ms) / (booked.to - booked.from)}%`;
  return (
    <Column gap="xs">
      <Text variant="detail">{label}</Text>
      <View style={styles.track}>
        {clipSpans(spans, booked).map(({ from, to }, index) => (
          <View
            key={index}
            style={[
              styles.stretch,
              { left: share(from - booked.from), width: share(to - from) },
              { backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

function Log({ lesson, log }: { lesson: Lesson; log: AttendanceEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { start, end } = lessonTimes(lesson);
  const booked = { from: start, to: end };
  const names = {
    coach: lesson.providerName,
    camera: lesson.riderName,
    pocket: t('lessons.attendance.pocket', { name: lesson.riderName }),
  };
  if (log.length === 0) return <Text color="secondary">{t('lessons.attendance.empty')}</Text>;
  return (
    <Card>
      <Column aria-hidden>
        <Lane
          booked={booked}
          color="accent"
          label={names.coach}
          spans={entriesOf(log, 'present', 'provider')}
        />
        <Lane
          booked={booked}
          color="accent"
          label={names.camera}
          spans={entriesOf(log, 'present', 'rider')}
        />
        <Lane
          booked={booked}
          color="good"
          label={t('lessons.attendance.voiceLane')}
          spans={entriesOf(log, 'voice', 'rider')}
        />
        <Row justify="space-between">
          {[start, end].map((time) => (
            <Text key={time} variant="caption" color="secondary">
              {formatTime(time)}
            </Text>
          ))}
        </Row>
      </Column>
      {log.map(({ kind, seat, from, to }) => (
        <Column key={`${kind}/${seat}/${from}`} gap="xxs">
          <Text variant="caption" color="accent">
            {[...new Set([formatTime(from), formatTime(to)])].join(' – ')}
          </Text>
          <Text variant="detail">
            {t(`lessons.attendance.${kind}`, {
              who: names[seat],
              other: seat === 'coach' ? names.camera : names.coach,
            })}
          </Text>
        </Column>
      ))}
      {(lesson.reason === 'given' || lesson.reason === 'too_little_given') && (
        <Text variant="detail" color="secondary">
          {t('lessons.attendance.rule')}
        </Text>
      )}
    </Card>
  );
}

function LoadedLog({ lesson }: { lesson: Lesson }): ReactElement {
  return (
    <QueryView compact query={useAttendance(lesson.id)}>
      {({ items }) => <Log lesson={lesson} log={items} />}
    </QueryView>
  );
}

/** The evidence behind the outcome. It starts folded for a lesson that simply went well. */
export function Attendance({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(lesson.status !== 'completed');
  const label = t(open ? 'lessons.attendance.hide' : 'lessons.attendance.show');
  return (
    <Section
      title={t('lessons.attendance.title')}
      action={{ label, onPress: () => setOpen(!open) }}
    >
      {open && <LoadedLog lesson={lesson} />}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  track: {
    height: size.bar,
    borderRadius: radius.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
}));
