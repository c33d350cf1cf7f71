import type { ReactElement } from 'react';
import { useCoaches, useJournalShares } from '../../../api/students';
import { ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/routes';

/** For a horse's page: who can read its journal. Nothing, until the rider has a coach. */
export function SharingRow({ horseId }: { horseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shares = useJournalShares().data?.items.filter((share) => share.horseId === horseId);
  const coaches = useCoaches().data;
  if (!shares || !coaches?.length) return null;
  const names = shares.map((share) => share.providerName).join(', ');
  return (
    <ListRow
      icon={names ? 'eye-outline' : 'lock-closed-outline'}
      title={names ? t('students.share.sharedWith', { names }) : t('students.share.offer')}
      onPress={() => navigation.navigate('ShareJournal', { horseId })}
    />
  );
}
