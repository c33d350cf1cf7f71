import { critiquesApi, type CritiqueDetail, type CritiqueVideo } from '@railside/domain/critiques';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { deliveryLine, useCritique, useCritiqueAction } from '../../../api/critiques';
import { useDraft } from '../../../api/drafts';
import { invalidate } from '../../../api/queryClient';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  QueryView,
  Screen,
  toast,
} from '../../../components';
import { useInk } from '../../../components/critiques/useInk';
import { useEngineState } from '../../../components/player';
import type { Ink } from '../../../device/ink';
import { useTranslation } from '../../../i18n';
import { Courier } from '../../../lib/narration/courier';
import type { Draft } from '../../../lib/narration/draft';
import type { ScreenProps } from '../../../navigation/routes';
import { RecordStep } from './RecordStep';
import { SendStep } from './SendStep';
import { useTabTurn } from './useTabTurn';
import type { Finished } from './VoiceButtons';

interface StudioProps {
  critique: CritiqueDetail;
  video: CritiqueVideo;
  draft: Draft;
  ink: Ink;
}

function Studio({ ink, ...props }: StudioProps): ReactElement {
  const { critique, draft } = props;
  const [finished, setFinished] = useState<Finished | null>(null);
  const [attempt, setAttempt] = useState(0);
  const courier = useMemo(
    () => new Courier(draft, deliveryLine(critique.id)),
    [draft, critique.id],
  );
  const segments = useEngineState(draft.state, ({ take }) => take.segments.length);
  useEffect(() => {
    if (segments > 0) courier.sendAhead();
  }, [courier, segments]);

  if (finished) {
    return (
      <SendStep {...props} {...finished} courier={courier} onRecordMore={() => setFinished(null)} />
    );
  }
  return (
    <RecordStep
      key={attempt}
      {...props}
      ink={ink}
      onFinish={setFinished}
      onDiscarded={() => setAttempt(attempt + 1)}
    />
  );
}

export function StudioScreen({ route, navigation }: ScreenProps<'Studio'>): ReactElement {
  const { t } = useTranslation();
  const { critiqueId } = route.params;
  const query = useCritique(critiqueId);
  const turn = useTabTurn(critiqueId);
  const [drafting, inking] = [useDraft(critiqueId, turn === 'ours'), useInk()];
  const { mutate: open, error: openError } = useCritiqueAction(critiquesApi.open);
  const [critique, draft, ink] = [query.data, drafting.data, inking.data];
  const { status, video } = critique ?? {};

  const unopened = status === 'accepted' && !!video;
  useEffect(() => {
    if (unopened) open({ params: { id: critiqueId } });
  }, [unopened, open, critiqueId]);

  // The status decides, not the answer to the submit, which may have been lost on the way back.
  useEffect(() => {
    if (status !== 'delivered' || !draft) return;
    draft.remove().catch(console.warn);
    void invalidate('critiques', 'wallet');
    toast.success(t('studio.send.sent'));
    navigation.popTo('Critique', { critiqueId });
  }, [status, draft, navigation, critiqueId, t]);

  if (critique?.status === 'in_review' && video && draft && ink) {
    return <Studio critique={critique} video={video} draft={draft} ink={ink} />;
  }

  function waiting(): ReactElement {
    if (turn === 'theirs') {
      return (
        <EmptyState
          icon="browsers-outline"
          title={t('studio.otherTab')}
          message={t('studio.otherTabHint')}
        />
      );
    }
    const failed = [drafting, inking].find(({ error }) => error);
    if (failed) return <ErrorState error={failed.error} onRetry={failed.refetch} />;
    if (unopened && openError) {
      return <ErrorState error={openError} onRetry={() => open({ params: { id: critiqueId } })} />;
    }
    if (status === 'accepted' || status === 'in_review' || status === 'delivered')
      return <LoadingState />;
    const why = status === 'expired' ? 'critique_expired' : 'critique_status';
    return <EmptyState icon="mic-off-outline" title={t(`critiques.errors.${why}`)} />;
  }

  return (
    <Screen title={t('studio.title')}>
      <QueryView query={query}>{waiting}</QueryView>
    </Screen>
  );
}
