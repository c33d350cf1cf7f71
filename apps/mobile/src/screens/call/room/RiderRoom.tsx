import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, Row, Text } from '../../../components';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { useLandscape } from '../../../device/ui/orientation';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { Badge, Fact } from './Badge';
import { Controls } from './Controls';
import { Headline } from './Headline';
import { Inset } from './Inset';
import { Reminders } from './Reminders';
import type { RoomProps } from './types';
import { useShots } from './useShots';
import { riderStanding, roughTimeLeft } from './wording';

/** The phone on the stand. The colour of its frame says how the call is from 30 metres away. */
export function RiderRoom(props: RoomProps): ReactElement {
  const { lesson, view } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useScreenAwake();
  useLandscape();
  const { large, small, swap } = useShots(props);
  const standing = riderStanding(view, lesson);

  return (
    <View style={styles.room}>
      {large.stream && (
        <LiveVideo {...large} stream={large.stream} style={StyleSheet.absoluteFill} />
      )}
      <View
        style={[
          styles.frame,
          { borderColor: colors[standing.color] },
          !standing.quiet && styles.dimmed,
        ]}
      />
      <SafeAreaView style={styles.content}>
        <Row align="flex-start" justify="space-between" style={styles.badges}>
          <Column gap="sm" align="flex-start" grow>
            {standing.quiet && (
              <Badge>
                <Text variant="title" role="status" color="good">
                  {standing.headline}
                </Text>
                <Text variant="title" role="timer">
                  {roughTimeLeft(view)}
                </Text>
              </Badge>
            )}
            {!view.hasVoice && (
              <Badge>
                <Fact icon="headset-outline" text={t('call.rider.voiceOnPocket')} />
              </Badge>
            )}
            <Reminders {...props} />
            {view.batteryLow && (
              <Badge>
                <Fact
                  icon="battery-dead-outline"
                  color="faultInk"
                  text={t('call.rider.batteryLow')}
                />
              </Badge>
            )}
          </Column>
          {view.remote && view.phase === 'live' && <Inset shot={small} onSwap={swap} />}
        </Row>
        {!standing.quiet && <Headline {...standing} />}
        <Controls {...props} />
      </SafeAreaView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  room: { flex: 1, backgroundColor: colors.video },
  frame: { position: 'absolute', inset: 0, borderWidth: space.sm },
  dimmed: { borderWidth: space.gap, backgroundColor: colors.veil },
  // However many there are, they must not push the controls off a small screen.
  badges: { flexShrink: 1, minHeight: 0 },
  content: { flex: 1, padding: space.form, justifyContent: 'space-between' },
}));
