import { smallPhotoUrl } from '@railside/domain/providers';
import type { Coach } from '@railside/domain/students';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useCoaches } from '../../api/students';
import { Avatar, Card, Column, ShowMore, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDay, formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';

function CoachCard({ coach }: { coach: Coach }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { userId: providerId, displayName, nextLessonAt, lastLessonAt } = coach;
  const detail = nextLessonAt
    ? formatDayTime(nextLessonAt)
    : lastLessonAt && t('students.last', { when: formatDay(lastLessonAt) });
  return (
    <Card
      testID="my-coach"
      style={styles.card}
      onPress={() => navigation.navigate('Provider', { providerId })}
    >
      <Avatar size="avatarSmall" name={displayName} uri={smallPhotoUrl(coach)} />
      <Column gap="xxs" style={styles.words}>
        <Text variant="row" numberOfLines={1}>
          {displayName}
        </Text>
        {!!detail && (
          <Text variant="caption" color={nextLessonAt ? 'accent' : 'secondary'} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Column>
    </Card>
  );
}

/** One row of the rider's coaches, the most recent first. Nothing, until there is one. */
export function MyCoaches(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useCoaches();
  if (!query.data?.length) return null;
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary" role="heading">
        {t('students.myCoaches')}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.row} keyboardShouldPersistTaps="handled">
        {query.data.map((coach) => (
          <CoachCard key={coach.userId} coach={coach} />
        ))}
        <ShowMore query={query} />
      </ScrollView>
    </Column>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: { gap: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.gap,
  },
  words: { maxWidth: size.narrow / 2 },
}));
