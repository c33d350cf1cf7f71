import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, IconButton, Row, Text, Touchable } from '../../../components';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { makeStyles } from '../../../theme';
import { Badge, Fact } from './Badge';
import { CoachPanel } from './CoachPanel';
import { Controls } from './Controls';
import { DeviceSettings, MicrophoneTrouble } from './DeviceSettings';
import { Inset } from './Inset';
import { Reminders } from './Reminders';
import { RiderFacts } from './RiderFacts';
import type { RoomProps } from './types';
import { useShots } from './useShots';
import { useZoom } from './useZoom';
import { coachStanding } from './wording';

function Stage(props: RoomProps & { wide: boolean }): ReactElement {
  const { lesson, devices, call, view, wide } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { large, small, swap } = useShots(props);
  const { zoom, step, surface } = useZoom();
  const zoomed = zoom.scale > 1;
  useEffect(() => call.askForDetail('zoom', zoomed), [call, zoomed]);
  const standing = coachStanding(view, lesson);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  const times = `${formatNumber(zoom.scale, { minimumFractionDigits: 1, maximumFractionDigits: 1 })}×`;

  return (
    <View style={styles.stage}>
      <View style={StyleSheet.absoluteFill} {...surface}>
        {large.stream && (
          <LiveVideo
            {...large}
            stream={large.stream}
            style={[StyleSheet.absoluteFill, { transform }]}
          />
        )}
      </View>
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
          <Column gap="sm" align="flex-start" style={styles.shrink}>
            <RiderFacts view={view} />
            <Reminders {...props} />
            <MicrophoneTrouble capture={devices.capture} />
          </Column>
          <Row gap="sm">
            <DeviceSettings devices={devices} />
            {view.camera && (
              <>
                <IconButton
                  icon="sync-outline"
                  color="ink"
                  fill="overlay"
                  label={t('call.coach.flipRider')}
                  onPress={() => call.flipRiderCamera()}
                />
                <Touchable repeatable aria-label={t('call.coach.zoom', { times })} onPress={step}>
                  <Badge>
                    <Fact text={times} />
                  </Badge>
                </Touchable>
              </>
            )}
          </Row>
        </Row>
        <Row align="flex-start" justify="flex-end" gap="sm" style={styles.bottom}>
          {wide && (
            <View style={styles.leading}>
              <Controls {...props} />
            </View>
          )}
          <Inset shot={small} onSwap={swap} />
        </Row>
      </SafeAreaView>
    </View>
  );
}

/** The rider's picture, with the horse's card and the notes beside it or, held upright, below it. */
export function CoachRoom(props: RoomProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  useScreenAwake();
  const wide = width > height;
  return (
    <View style={[styles.room, wide && styles.beside]}>
      <Stage {...props} wide={wide} />
      <SafeAreaView
        edges={wide ? ['top', 'right', 'bottom'] : ['bottom']}
        style={wide ? styles.side : styles.below}
      >
        <CoachPanel lesson={props.lesson} secondsIn={props.view.secondsIn} />
        {!wide && (
          <View style={styles.controls}>
            <Controls {...props} />
          </View>
        )}
      </SafeAreaView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  room: { flex: 1, backgroundColor: colors.page },
  beside: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.video },
  side: { width: '32%', maxWidth: size.narrow },
  below: { flex: 1.3 },
  controls: { padding: space.gap },
  overlay: {
    flex: 1,
    padding: space.gap,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  shrink: { flexShrink: 1 },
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
