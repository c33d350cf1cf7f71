import type { Message } from '@railside/domain/threads';
import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { Button, ErrorNotice } from '../../components';
import { useTranslation } from '../../i18n';

/** For a sheet that chooses among a thread's entries. */
export function OlderButton({ messages }: { messages: PagedQuery<Message> }): ReactElement | null {
  const { t } = useTranslation();
  if (!messages.hasNextPage) return null;
  return (
    <>
      <ErrorNotice error={messages.isFetchNextPageError && messages.error} />
      <Button
        variant="plain"
        label={t('threads.older')}
        busy={messages.isFetchingNextPage}
        onPress={messages.fetchNextPage}
      />
    </>
  );
}
