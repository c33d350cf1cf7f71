import type { Seat } from '@railside/domain/lessons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, GradientFrame, IconButton, Screen, Text } from '../../../components';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import type { Capture } from '../../../lib/call/ports';
import { makeStyles, useTheme } from '../../../theme';
import type { Devices } from '../hooks/useDevices';
import { BatteryRow } from './BatteryRow';
import { ConnectionRow } from './ConnectionRow';
import { EarbudsRow } from './EarbudsRow';
import { MicrophoneRow } from './MicrophoneRow';
import { PocketPhoneRow } from './PocketPhoneRow';

function Framing({ capture, tip }: { capture: Capture; tip: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [facing, setFacing] = useState(capture.facing);
  const flip = (): void => void capture.flip().then(() => setFacing(capture.facing), console.warn);
  return (
    <GradientFrame flush contentStyle={styles.framing}>
      <LiveVideo
        stream={capture.stream}
        label={t('call.room.ownPicture')}
        mirror={facing === 'user'}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon="camera-reverse-outline"
        color="ink"
        fill="overlay"
        label={t('call.room.flip')}
        onPress={flip}
        style={styles.flip}
      />
      <View style={styles.tip}>
        <Text variant="caption" center>
          {tip}
        </Text>
      </View>
    </GradientFrame>
  );
}

interface Props {
  seat: Seat;
  devices: Devices;
  lessonId?: string;
  footer?: ReactNode;
}

export function ArenaCheck({
  seat,
  devices: { capture, audio },
  lessonId,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  useScreenAwake();
  const styles = useStyles();
  const { size } = useTheme();
  const { width, height } = useWindowDimensions();
  // On its stand the phone is too low for a picture of the page's width, so the checks go beside it.
  const sideways = width > height && height < size.column;
  const riding = seat !== 'coach';
  return (
    <Screen title={t('call.check.title')} footer={footer}>
      <Column style={sideways && styles.beside}>
        <Column grow={sideways}>
          <Framing
            capture={capture}
            tip={t(riding ? 'call.check.riderTip' : 'call.check.coachTip')}
          />
        </Column>
        <Column grow={sideways}>
          <MicrophoneRow stream={capture.stream} />
          <EarbudsRow audio={audio} />
          <ConnectionRow stream={capture.stream} />
          <BatteryRow />
          {riding && <PocketPhoneRow lessonId={lessonId} />}
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  beside: { flexDirection: 'row' },
  framing: { aspectRatio: 16 / 9, backgroundColor: colors.video, justifyContent: 'space-between' },
  flip: { alignSelf: 'flex-end', margin: space.sm },
  tip: {
    alignSelf: 'center',
    margin: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.overlay,
  },
}));
