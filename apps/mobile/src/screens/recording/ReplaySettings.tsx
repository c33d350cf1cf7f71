import { replaysApi } from '@railside/domain/replays';
import type { ReactElement } from 'react';
import { useAction } from '../../api/hooks';
import { useReplaySettings } from '../../api/replays';
import { ErrorNotice, Notice, QueryView, Section, SwitchRow } from '../../components';
import { recordingSize } from '../../device/replay/support';
import { useTranslation } from '../../i18n';

export function AllowReplays(): ReactElement {
  const { t } = useTranslation();
  const change = useAction(replaysApi.setSettings, { invalidates: ['lessons'] });
  const canRecord = recordingSize() !== null;
  return (
    <QueryView compact query={useReplaySettings()}>
      {({ allowed }) => (
        <>
          <SwitchRow
            label={t('recording.settings.label')}
            hint={t('recording.settings.hint')}
            value={allowed}
            onChange={(value) => change.mutate({ body: { allowed: value, canRecord } })}
          />
          <Notice
            tone={allowed && !canRecord ? 'waiting' : 'neutral'}
            icon="laptop-outline"
            message={t('recording.settings.needsBrowser')}
          />
          <ErrorNotice error={change.error} />
        </>
      )}
    </QueryView>
  );
}

export function ReplaySettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('recording.settings.title')}>
      <AllowReplays />
    </Section>
  );
}
