import { useState, type ReactElement } from 'react';
import { Button, Dialog, Row } from '../../../components';
import { useEngineState } from '../../../components/player';
import { useTranslation } from '../../../i18n';
import type { Courier } from '../../../lib/narration/courier';
import type { Draft } from '../../../lib/narration/draft';
import type { Narrator } from '../../../lib/narration/narrator';

export interface Finished {
  microphoneDenied: boolean;
}

export function VoiceButtons({
  narrator,
  courier,
  onFinish,
}: {
  narrator: Narrator;
  courier: Courier;
  onFinish: (outcome: Finished) => void;
}): ReactElement {
  const { t } = useTranslation();
  const phase = useEngineState(narrator.state, (state) => state.phase);
  const begun = useEngineState(narrator.state, ({ take }) => take.segments.length > 0);
  const delivering = useEngineState(courier.state, (state) => state.phase === 'delivering');
  const live = phase === 'recording' || phase === 'stopping';
  const action = live ? 'pauseVoice' : begun ? 'resumeVoice' : 'record';
  async function finish(): Promise<void> {
    await narrator.pause();
    const { halt } = narrator.state.get();
    // If the last words could not be saved, the provider stays to be told so.
    if (!live || halt !== 'failed') onFinish({ microphoneDenied: halt === 'denied' });
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        grow
        variant={action === 'record' ? 'primary' : 'secondary'}
        icon={live ? 'pause' : 'mic'}
        label={t(`studio.${action}`)}
        disabled={delivering}
        busy={phase === 'starting' || phase === 'stopping'}
        onPress={() => (live ? narrator.pause() : narrator.record())}
      />
      <Button
        grow
        variant={action === 'record' ? 'secondary' : 'primary'}
        label={t('studio.finish')}
        onPress={finish}
      />
    </Row>
  );
}

export function StartOver({
  narrator,
  draft,
}: {
  narrator: Narrator;
  draft: Draft;
}): ReactElement | null {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const offered = useEngineState(
    narrator.state,
    ({ phase, take }) => phase === 'paused' && take.segments.length > 0,
  );
  if (!offered) return null;
  return (
    <>
      <Button
        small
        variant="plainDanger"
        icon="refresh-outline"
        label={t('studio.startOver')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('studio.startOverTitle')}
        message={t('studio.startOverMessage')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => draft.discardTake()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
