import { careStatus } from '@railside/domain/records';
import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useHorse } from '../../api/journal';
import { Column, ListRow, Row, Text, usePageStyle, useRefreshControl } from '../../components';
import { CARE_ICONS } from '../../components/records/CareDue';
import { careName, repeatText, costText, courseText } from '../../components/records/labels';
import { RideRow } from '../../components/records/RideRow';
import { syncPills } from '../../components/records/SyncNotice';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import { formatDay, formatMonth, joinDetails } from '../../i18n/format';
import { dateOfEntry } from '../../lib/journal/lists';
import type { TimelineEntry } from '../../lib/journal/timeline';
import type { CareEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';

function CareRow({ care, hideHorse }: { care: CareEntry; hideHorse?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const horse = useHorse(care.horseId);
  const sync = syncPills(care);
  return (
    <ListRow
      icon={CARE_ICONS[care.type]}
      iconColor="secondary"
      title={joinDetails(careName(care), care.title)}
      subtitle={joinDetails(
        !hideHorse && horse?.name,
        careStatus(care) === 'booked' && t('records.care.statuses.booked'),
        formatDay(care.careDate),
        care.course && courseText(care.course),
        care.repeat && repeatText(care.repeat),
      )}
      trailing={care.cost ? <Text variant="row">{costText(care.cost)}</Text> : undefined}
      onPress={() => navigation.navigate('CareForm', { horseId: care.horseId, careId: care.id })}
    >
      {sync && (
        <Row wrap gap="xs">
          {sync}
        </Row>
      )}
    </ListRow>
  );
}

export function EntryRow({
  entry,
  hideHorse,
}: {
  entry: TimelineEntry;
  hideHorse?: boolean;
}): ReactElement {
  return entry.kind === 'ride' ? (
    <RideRow ride={entry} hideHorse={hideHorse} />
  ) : (
    <CareRow care={entry} hideHorse={hideHorse} />
  );
}

/** Typing in the header redraws the list, which must not redraw each of its rows. */
const ListedRow = memo(EntryRow);

const monthOf = (entry?: TimelineEntry): string | undefined =>
  entry && dateOfEntry(entry)?.slice(0, 7);

interface Props {
  entries: readonly TimelineEntry[];
  header: ReactNode;
  hideHorse?: boolean;
  onEndReached?: () => void;
}

/** A page that ends in rides and care, newest first, with a heading where the month turns. */
export function EntryList({ entries, header, hideHorse, onEndReached }: Props): ReactElement {
  const journal = useJournal();
  const page = usePageStyle();
  const styles = useStyles();
  const refreshControl = useRefreshControl(() => journal.sync());
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.id}
      contentContainerStyle={page}
      // The default of 21 screens keeps a slow phone busy for seconds.
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      ListHeaderComponent={<Column>{header}</Column>}
      renderItem={({ item, index }) => (
        <Column>
          {index > 0 && monthOf(item) !== monthOf(entries[index - 1]) && (
            <Text variant="label" color="secondary" role="heading" style={styles.month}>
              {formatMonth(`${monthOf(item)}-01`)}
            </Text>
          )}
          <ListedRow entry={item} hideHorse={hideHorse} />
        </Column>
      )}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ month: { marginTop: space.sm } }));
