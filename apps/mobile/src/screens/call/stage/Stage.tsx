import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, IconButton, Row, Text } from '../../../components';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { Controls } from '../room/Controls';
import { DeviceSettings, MicrophoneTrouble } from '../room/DeviceSettings';
import { Inset } from '../room/Inset';
import { Reminders } from '../room/Reminders';
import { RiderFacts } from '../room/RiderFacts';
import type { RoomProps } from '../room/types';
import { useShots } from '../room/useShots';
import { coachStanding } from '../room/wording';
import { Overview } from './Overview';
import { RiderPicture } from './RiderPicture';
import { canFollow, useFinderState, useViewfinder } from './useViewfinder';
import { FollowButton, FollowHint, ZoomButton } from './ViewButtons';

/** The rider's picture on the coach's screen, and all that floats over it. */
export function Stage(props: RoomProps & { wide: boolean }): ReactElement {
  const { lesson, devices, call, view, wide } = props;
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const { large, small, swapped, swap } = useShots(props);
  const { finder, toggleFollow } = useViewfinder(props);
  const roomy = useFinderState(finder, ({ stage }) => stage.width >= size.column);
  const close = useFinderState(finder, ({ mode, zoom }) => mode !== 'byHand' || zoom.scale > 1);
  const standing = coachStanding(view, lesson);
  const arena = canFollow && close && !swapped && !standing && view.remote;

  return (
    <View style={styles.stage}>
      {!swapped && <RiderPicture finder={finder} shot={large} />}
      {swapped && large.stream && (
        <LiveVideo {...large} stream={large.stream} style={StyleSheet.absoluteFill} />
      )}
      {standing && (
        <Column gap="xs" role="alert" style={styles.message}>
          <Text variant="headline" center color={standing.color}>
            {standing.headline}
          </Text>
          <Text center color="secondary">
            {standing.detail}
          </Text>
        </Column>
      )}
      <SafeAreaView edges={wide ? ['top', 'left', 'bottom'] : ['top']} style={styles.overlay}>
        <Row align="flex-start" justify="space-between" gap="sm" style={styles.passThrough}>
          <Column gap="sm" align="flex-start" style={[styles.shrink, styles.passThrough]}>
            <RiderFacts view={view} />
            <Reminders {...props} />
            <MicrophoneTrouble capture={devices.capture} />
          </Column>
          <Column gap="sm" align="flex-end" style={[roomy && styles.oneLine, styles.passThrough]}>
            <Row gap="sm">
              <DeviceSettings devices={devices} />
              {view.camera && (
                <IconButton
                  icon="sync-outline"
                  color="ink"
                  fill="overlay"
                  label={t('call.coach.flipRider')}
                  onPress={() => call.flipRiderCamera()}
                />
              )}
              {view.camera && !swapped && <ZoomButton finder={finder} />}
            </Row>
            {canFollow && view.camera && !swapped && (
              <FollowButton finder={finder} onPress={toggleFollow} />
            )}
          </Column>
        </Row>
        <Row align="flex-start" justify="flex-end" gap="sm" style={styles.bottom}>
          {wide && (
            <View style={styles.leading}>
              <Controls {...props} />
            </View>
          )}
          {(roomy || !arena) && <Inset shot={small} onSwap={swap} />}
          {arena && (
            <Column gap="xs" align="flex-end" style={styles.passThrough}>
              <FollowHint finder={finder} brief={!roomy} />
              <Overview finder={finder} stream={arena} side={size.emblem * (roomy ? 2 : 1)} />
            </Column>
          )}
        </Row>
      </SafeAreaView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.video },
  overlay: {
    flex: 1,
    padding: space.gap,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  shrink: { flexShrink: 1 },
  oneLine: { flexDirection: 'row' },
  // Where the two don't fit side by side, the inset moves up and the controls keep to one line.
  bottom: { flexWrap: 'wrap-reverse', pointerEvents: 'box-none' },
  leading: { flexShrink: 1, marginRight: 'auto' },
  message: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: space.xl,
    // Keeps a long message clear of the inset.
    paddingBottom: size.glove,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
