import type { Critique } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { useAccountStorage, useUser } from '../../context/session';
import { toast } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import { keepDraft, recallDraft } from '../../lib/threads/kept';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { critiqueTitle } from '../critiques/labels';

interface Props {
  critique: Critique;
  /** Stops the critique, and says how far into it the listener had got. */
  stop: () => number;
}

/** Opens the thread with this moment of a critique attached to the draft. */
export function AskButton({ critique, stop }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAccountStorage();
  const coaching = useUser().id === critique.providerId;
  const userId = coaching ? critique.riderId : critique.providerId;

  async function ask(): Promise<void> {
    const atSec = stop() || undefined;
    const attached = {
      kind: 'critique',
      id: critique.id,
      atSec,
      title: critiqueTitle(critique),
    } as const;
    await keepDraft(store, userId, { ...(await recallDraft(store, userId)), attached });
    navigation.navigate('Thread', { userId });
  }

  return (
    <Button
      small
      variant="secondary"
      icon="chatbubble-ellipses-outline"
      label={t(coaching ? 'threads.commentOn' : 'threads.askAbout')}
      onPress={() => ask().catch(toast.error)}
    />
  );
}
