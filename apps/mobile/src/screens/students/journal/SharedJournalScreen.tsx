import type { ReactElement } from 'react';
import { useJournalShares, useSharedJournal } from '../../../api/students';
import { EmptyState, QueryView, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { RidesSince } from './SharedRides';

/** Shows a rider what one coach sees of their journals. */
export function SharedJournalScreen({ route }: ScreenProps<'SharedJournal'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const share = useJournalShares().data?.items.find(({ providerId }) => providerId === userId);
  const title = share && t('students.share.preview', { name: share.providerName });
  return (
    <Screen title={title ?? t('students.share.title')}>
      <QueryView query={useSharedJournal(userId)}>
        {(journal) =>
          journal.horses.length > 0 ? (
            <RidesSince userId={userId} journal={journal} />
          ) : (
            <EmptyState icon="eye-off-outline" title={t('students.share.nothing')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
