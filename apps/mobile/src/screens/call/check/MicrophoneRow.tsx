import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components';
import { rtc } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import { TICK_MS } from '../../../lib/call/policy';
import { trackOf, type Capture, type Track } from '../../../lib/call/ports';
import { callSelfByVoice } from '../../../lib/call/selfCall';
import { useTheme } from '../../../theme';
import { useSlots } from '../hooks/useDevices';
import { CheckRow } from './CheckRow';

/** Above a quiet barn, and below a voice at arm's length. */
const HEARD_LEVEL = 0.03;

/** A phone's WebRTC opens the microphone only for a call, so the level is read from a local one. */
function useMicrophoneLevel({ stream }: Capture): { level: number; heard: boolean } {
  const [level, setLevel] = useState(0);
  const [heard, setHeard] = useState<Track>();
  const microphone = trackOf(stream, 'audio');
  useEffect(() => {
    const call = callSelfByVoice({ rtc, stream, onFault: console.warn });
    const timer = setInterval(() => {
      call.sender.sampleSent().then(({ microphoneLevel }) => {
        setLevel(microphoneLevel);
        if (microphoneLevel > HEARD_LEVEL) setHeard(microphone);
      }, console.warn);
    }, TICK_MS);
    return () => {
      clearInterval(timer);
      call.close();
    };
  }, [stream, microphone]);
  return { level, heard: heard === microphone };
}

export function MicrophoneRow({
  capture,
  children,
}: PropsWithChildren<{ capture: Capture }>): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const { trouble } = useSlots(capture).microphone;
  const { level, heard } = useMicrophoneLevel(capture);
  if (trouble) {
    const title = t(`call.devices.trouble.microphone.${trouble}`);
    return (
      <CheckRow verdict="bad" title={title} advice={t('call.check.microphone.needed')}>
        {children}
      </CheckRow>
    );
  }
  return (
    <CheckRow
      verdict={heard ? 'good' : 'untried'}
      title={t('call.check.microphone.title')}
      advice={t(heard ? 'call.check.microphone.heard' : 'call.check.microphone.speak')}
      trailing={
        <View style={{ width: size.glove }}>
          <ProgressBar value={Math.sqrt(level)} label={t('call.check.microphone.level')} />
        </View>
      }
    >
      {children}
    </CheckRow>
  );
}
