import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFrame, Icon, IconButton, Text } from '../../../components';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import type { Capture } from '../../../lib/call/ports';
import { makeStyles, useTheme } from '../../../theme';
import { useSlots } from '../hooks/useDevices';

interface Props {
  capture: Capture;
  tip: string;
  /** Shows the button that turns the camera round. */
  flippable?: boolean;
}

/** The camera's picture, before anybody else sees it. */
export function Framing({ capture, tip, flippable }: Props): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const facing = useSyncExternalStore(capture.subscribe, () => capture.facing);
  if (useSlots(capture).camera.trouble) {
    return (
      <GradientFrame flush contentStyle={[styles.framing, styles.empty]}>
        <Icon name="videocam-off-outline" color="secondary" size={size.touch} />
      </GradientFrame>
    );
  }
  return (
    <GradientFrame flush contentStyle={styles.framing}>
      <LiveVideo
        stream={capture.stream}
        label={t('call.room.ownPicture')}
        mirror={facing === 'user'}
        style={StyleSheet.absoluteFill}
      />
      {flippable && (
        <IconButton
          icon="camera-reverse-outline"
          color="ink"
          fill="overlay"
          label={t('call.room.flip')}
          onPress={() => void capture.flip().catch(console.warn)}
          style={styles.flip}
        />
      )}
      <View style={styles.tip}>
        <Text variant="caption" center>
          {tip}
        </Text>
      </View>
    </GradientFrame>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  framing: { aspectRatio: 16 / 9, backgroundColor: colors.video },
  empty: { alignItems: 'center', justifyContent: 'center' },
  flip: { alignSelf: 'flex-end', margin: space.sm },
  tip: {
    alignSelf: 'center',
    margin: space.sm,
    marginTop: 'auto',
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.overlay,
  },
}));
