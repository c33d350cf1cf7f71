import type { ReactElement } from 'react';
import { Button, ProgressBar, Row, Text } from '../../../components';
import { useEngineState } from '../../../components/player';
import { useTranslation } from '../../../i18n';
import { isWaiting } from '../../../lib/narration/outbox';
import type { HeldDraft } from '../../../lib/narration/shelf';
import { recordedSec } from '../../../lib/narration/take';
import { SendNotice } from './DraftNotices';

/** The Send button, and how far the send has got. */
export function SendFooter({
  draft,
  courier,
  onSend,
}: HeldDraft & { onSend: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const state = useEngineState(draft.state, (whole) => whole);
  const { phase, sentSec } = useEngineState(courier.state, (whole) => whole);
  const waiting = isWaiting(state);
  const busy = waiting && phase !== 'idle';
  return (
    <>
      {busy ? (
        <>
          <ProgressBar
            value={Math.min(1, sentSec / recordedSec(state.take))}
            label={t('studio.send.sending')}
          />
          <Text variant="detail" color="secondary" center>
            {t('studio.send.goesOn')}
          </Text>
        </>
      ) : (
        <SendNotice draft={state} />
      )}
      <Row gap="sm" align="stretch">
        {waiting && (
          <Button
            grow
            variant="secondary"
            label={t('studio.send.withdraw')}
            disabled={phase === 'delivering'}
            onPress={() => draft.withdrawSend()}
          />
        )}
        <Button
          grow
          label={t(waiting ? 'studio.send.now' : 'studio.send.confirm')}
          busy={busy}
          onPress={onSend}
        />
      </Row>
    </>
  );
}
