import { useEffect, type ReactElement } from 'react';
import { Column, IconButton, Row, Text, type IconName } from '../../../components';
import { useTranslation } from '../../../i18n';
import { FOLLOW_EARBUDS, LOUDSPEAKER } from '../../../lib/call/devices';
import { useSlots } from '../hooks/useDevices';
import { Badge } from './Badge';
import { HoldToEnd } from './HoldToEnd';
import type { RoomProps } from './types';

interface ControlProps {
  icon: IconName;
  label: string;
  on?: boolean;
  onPress: () => void;
}

function Control({ on, ...props }: ControlProps): ReactElement {
  return (
    <IconButton large color={on ? 'inkOnLight' : 'ink'} fill={on ? 'ink' : 'panel'} {...props} />
  );
}

/** Mute, flip, loudspeaker and end, sized for gloves. */
export function Controls({ lesson, seat, devices, call, view }: RoomProps): ReactElement {
  const { audio, capture } = devices;
  const { t } = useTranslation();
  const slots = useSlots(capture);
  const speaker = slots.speaker.current === LOUDSPEAKER;
  const { muted, phase, hasVoice } = view;
  // WebRTC resets the audio session as it connects, so the route is set again each time.
  useEffect(() => audio.route(speaker), [audio, speaker, phase]);

  const cost = view.endingCosts ? t('call.room.endingCosts', { count: lesson.priceCredits }) : '';

  return (
    <Column gap="sm" align="center">
      {!!cost && (
        <Badge small>
          <Text variant="detail" center>
            {cost}
          </Text>
        </Badge>
      )}
      <Row wrap justify="center" gap="sm">
        <Control
          icon={muted ? 'mic-off' : 'mic-outline'}
          label={t(muted ? 'call.room.unmute' : 'call.room.mute')}
          on={muted}
          onPress={() => call.setMuted(!muted)}
        />
        {seat !== 'pocket' && !slots.camera.trouble && (
          <Control
            icon="camera-reverse-outline"
            label={t('call.room.flip')}
            onPress={() => call.flipCamera()}
          />
        )}
        {hasVoice && audio.canForceSpeaker && (
          <Control
            icon={speaker ? 'volume-high' : 'volume-high-outline'}
            label={t(speaker ? 'call.room.useEarbuds' : 'call.room.useSpeaker')}
            on={speaker}
            onPress={() => void capture.choose('speaker', speaker ? FOLLOW_EARBUDS : LOUDSPEAKER)}
          />
        )}
        <HoldToEnd hint={cost} onEnd={() => call.hangUp()} />
      </Row>
    </Column>
  );
}
