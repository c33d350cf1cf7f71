import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import { RecordingChoice } from '../../recording';
import type { Devices } from '../hooks/useDevices';
import { BatteryRow } from './BatteryRow';
import { CheckPage } from './CheckPage';
import { ConnectionRow } from './ConnectionRow';
import { DemoCameraRow } from './DemoCameraRow';
import { EarbudsRow } from './EarbudsRow';
import { Framing } from './Framing';
import { MicrophoneRow } from './MicrophoneRow';
import { PocketPhoneRow } from './PocketPhoneRow';

interface Props {
  devices: Devices;
  lessonId?: string;
  footer?: ReactNode;
}

export function ArenaCheck({ devices, lessonId, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const { capture, audio } = devices;
  return (
    <CheckPage
      title={t('call.check.title')}
      footer={footer}
      picture={<Framing flippable capture={capture} tip={t('call.check.riderTip')} />}
    >
      <DemoCameraRow {...devices} />
      <MicrophoneRow capture={capture} />
      <EarbudsRow audio={audio} />
      <ConnectionRow stream={capture.stream} />
      <BatteryRow />
      {lessonId && <RecordingChoice lessonId={lessonId} />}
      <PocketPhoneRow lessonId={lessonId} />
    </CheckPage>
  );
}
