import {
  critiquesApi,
  isOpenCritique,
  type CritiqueDetail,
  type CritiqueVideo,
} from '@railside/domain/critiques';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useCritique, useCritiqueAction } from '../../../api/critiques';
import { EmptyState, ErrorState, LoadingState, QueryView, Screen } from '../../../components';
import { useEngineState } from '../../../components/player';
import { useInk } from '../../../components/critiques/useInk';
import type { Ink } from '../../../components/critiques/loadInk';
import { useTranslation } from '../../../i18n';
import type { HeldDraft } from '../../../lib/narration/shelf';
import { useAppNavigation } from '../../../navigation/routes';
import { useHeldDraft } from './useHeldDraft';

export interface StudioWork extends HeldDraft {
  critique: CritiqueDetail;
  /** The copy that the draft is recorded over. */
  video: CritiqueVideo;
  ink: Ink;
}

interface Props {
  critiqueId: string;
  children: (work: StudioWork) => ReactElement;
}

function OverDraftCopy({
  work,
  children,
}: Pick<Props, 'children'> & { work: StudioWork }): ReactElement {
  const closeUp = useEngineState(work.draft.state, (state) => state.closeUp);
  return children({ ...work, video: closeUp ?? work.video });
}

/** Shows one of the studio's screens once it has all that it needs, and for as long as the work is open. */
export function StudioGate({ critiqueId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const query = useCritique(critiqueId);
  const holding = useHeldDraft(critiqueId);
  const inking = useInk();
  const { mutate: open, error: openError } = useCritiqueAction(critiquesApi.open);
  const [critique, ink] = [query.data, inking.data];
  const { status, video } = critique ?? {};

  const unopened = status === 'accepted' && !!video;
  useEffect(() => {
    if (unopened) open({ params: { id: critiqueId } });
  }, [unopened, open, critiqueId]);

  // The critique's own page says how it ended, and what became of the draft.
  const outOfStudio = !!status && (status === 'requested' || !isOpenCritique(status));
  const leaves = outOfStudio && focused && !query.isFetching;
  useEffect(() => {
    if (leaves) navigation.popTo('Critique', { critiqueId });
  }, [leaves, navigation, critiqueId]);

  if (critique?.status === 'in_review' && video && holding.held && ink) {
    return (
      <OverDraftCopy work={{ critique, video, ink, ...holding.held }}>{children}</OverDraftCopy>
    );
  }

  function waiting(): ReactElement {
    if (holding.inAnotherTab) {
      return (
        <EmptyState
          icon="browsers-outline"
          title={t('studio.otherTab')}
          message={t('studio.otherTabHint')}
        />
      );
    }
    if (holding.error) return <ErrorState error={holding.error} onRetry={holding.retry} />;
    if (inking.error) return <ErrorState error={inking.error} onRetry={inking.refetch} />;
    if (unopened && openError) {
      return <ErrorState error={openError} onRetry={() => open({ params: { id: critiqueId } })} />;
    }
    return <LoadingState />;
  }

  return (
    <Screen title={t('studio.title')}>
      <QueryView query={query}>{waiting}</QueryView>
    </Screen>
  );
}
