import { safetyApi, type BlockedPerson } from '@railside/domain/safety';
import type { ReactElement } from 'react';
import { useBlockChange, useBlockedPeople } from '../../api/safety';
import { Button, EmptyState, ListRow, PagedList, Screen, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';

function BlockedRow({ person }: { person: BlockedPerson }): ReactElement {
  const { t } = useTranslation();
  const { id, displayName: name } = person;
  const unblock = useBlockChange(safetyApi.unblock, () =>
    toast.success(t('safety.blocked.lifted', { name })),
  );
  return (
    <ListRow
      title={name}
      subtitle={t('safety.blocked.since', { date: formatDate(person.createdAt) })}
      trailing={
        <Button
          small
          variant="secondary"
          label={t('safety.blocked.unblock')}
          aria-label={t('safety.blocked.unblockName', { name })}
          busy={unblock.isPending}
          onPress={() => unblock.mutate({ params: { id } }, { onError: toast.error })}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.blocked.title')} scroll={false}>
      <PagedList
        query={useBlockedPeople()}
        keyOf={({ id }) => id}
        renderItem={(person) => <BlockedRow person={person} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('safety.blocked.empty')}
            message={t('safety.blocked.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
