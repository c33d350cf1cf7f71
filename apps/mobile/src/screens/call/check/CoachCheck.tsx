import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { IconButton, Notice, PermissionNotice, toast } from '../../../components';
import { playTestSound } from '../../../device/call/testSound';
import { useTranslation } from '../../../i18n';
import { LOUDSPEAKER } from '../../../lib/call/devices';
import { RecordingChoice } from '../../recording';
import { useSlots, type Devices } from '../hooks/useDevices';
import { canFollow } from '../stage/useViewfinder';
import { CheckPage } from './CheckPage';
import { CheckRow } from './CheckRow';
import { DevicePicker } from './DevicePicker';
import { Framing } from './Framing';
import { MicrophoneRow } from './MicrophoneRow';

function HeadsetRow({ devices }: { devices: Devices }): ReactElement {
  const { t } = useTranslation();
  const { audio, capture } = devices;
  const { current } = useSlots(capture).speaker;
  const [tried, setTried] = useState<string | null>();
  const route = (): void => audio.route(current === LOUDSPEAKER);
  useEffect(route, [audio, current]);
  const play = (): void => {
    // The microphone's test call resets a phone's route as it connects.
    route();
    setTried(current);
    playTestSound().catch(toast.error);
  };
  return (
    <CheckRow
      verdict="untried"
      icon="headset-outline"
      title={t('call.devices.kinds.speaker')}
      advice={t(tried === current ? 'call.coachCheck.played' : 'call.coachCheck.unplayed')}
      trailing={
        <IconButton icon="play" fill="field" label={t('call.coachCheck.play')} onPress={play} />
      }
    >
      <DevicePicker kind="speaker" devices={devices} />
    </CheckRow>
  );
}

function CameraRow({ devices }: { devices: Devices }): ReactElement {
  const { t } = useTranslation();
  const { trouble } = useSlots(devices.capture).camera;
  const unseen = t('call.coachCheck.unseen');
  if (trouble === 'denied') {
    return <PermissionNotice permission="camera" reason={unseen} onRetry={devices.reopen} />;
  }
  return (
    <CheckRow
      verdict={trouble ? 'warning' : 'good'}
      title={t(trouble ? `call.devices.trouble.camera.${trouble}` : 'call.devices.kinds.camera')}
      advice={trouble ? unseen : t('call.coachCheck.seen')}
      trailing={
        trouble && (
          <IconButton
            icon="refresh"
            fill="field"
            label={t('common.retry')}
            onPress={devices.reopen}
          />
        )
      }
    >
      <DevicePicker kind="camera" devices={devices} />
    </CheckRow>
  );
}

interface Props {
  devices: Devices;
  lessonId?: string;
  footer?: ReactNode;
}

/** Where a coach chooses and tries their microphone, headset and camera. None of it holds up Join. */
export function CoachCheck({ devices, lessonId, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const { capture } = devices;
  return (
    <CheckPage
      title={t('call.coachCheck.title')}
      footer={footer}
      picture={<Framing capture={capture} tip={t('call.check.coachTip')} />}
    >
      <MicrophoneRow capture={capture}>
        <DevicePicker kind="microphone" devices={devices} />
      </MicrophoneRow>
      <HeadsetRow devices={devices} />
      <CameraRow devices={devices} />
      {!canFollow && <Notice icon="scan-outline" message={t('call.follow.needsBrowser')} />}
      {lessonId && <RecordingChoice lessonId={lessonId} />}
    </CheckPage>
  );
}
