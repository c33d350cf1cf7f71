import {
  critiquesApi,
  roundSec,
  type CritiqueDetail,
  type CritiqueVideo,
} from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import { ErrorNotice, Text } from '../../../components';
import { useCloseUp, useEngineState, ViewSwitch } from '../../../components/player';
import { useTranslation } from '../../../i18n';
import type { Draft } from '../../../lib/narration/draft';
import type { Narrator } from '../../../lib/narration/narrator';
import type { RidePlayer } from '../../../lib/player/ridePlayer';

interface Props {
  critique: CritiqueDetail;
  draft: Draft;
  narrator: Narrator;
  player: RidePlayer;
}

function Offer({ critique, draft, narrator, player }: Props): ReactElement {
  const { t } = useTranslation();
  const closeUp = useCloseUp(critique.rideId, critique.closeUp ?? 'unasked');
  const close = useEngineState(draft.state, (state) => !!state.closeUp);
  function choose(copy: CritiqueVideo | null): void {
    // The provider may have begun to record while the server was being asked.
    if (narrator.state.get().phase !== 'paused') return;
    void draft.chooseCopy(copy, roundSec(player.position()));
  }
  const hold = useAction(critiquesApi.holdCloseUp, { onSuccess: choose });
  function setClose(wanted: boolean): void {
    if (wanted === close) return;
    if (wanted) hold.mutate({ params: { id: critique.id } });
    else choose(null);
  }
  // The copy that a draft holds stays, even while the rider has another made.
  const state = close ? 'ready' : closeUp.state;
  return (
    <>
      <ViewSwitch view={{ ...closeUp, state, close, setClose }} />
      <ErrorNotice error={hold.error} />
      {state === 'ready' && (
        <Text variant="detail" color="secondary" center>
          {t('studio.copyHint')}
        </Text>
      )}
    </>
  );
}

/** Offers the ride's close-up until the first recording, which fixes the copy. */
export function CopyChoice(props: Props): ReactElement | null {
  const open = useEngineState(
    props.narrator.state,
    ({ phase, take }) => phase === 'paused' && take.segments.length === 0,
  );
  return open ? <Offer {...props} /> : null;
}
