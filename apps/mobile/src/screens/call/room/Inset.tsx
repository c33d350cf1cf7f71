import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import type { Stream } from '../../../lib/call/ports';
import { makeStyles } from '../../../theme';

export interface Shot {
  stream: Stream | null;
  label: string;
  mirror?: boolean;
}

/** The smaller of the room's two pictures. A tap makes it the larger. */
export function Inset({
  shot: { stream, ...shot },
  onSwap,
}: {
  shot: Shot;
  onSwap: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('call.room.swap')} onPress={onSwap} style={styles.inset}>
      {stream ? (
        <LiveVideo inset stream={stream} {...shot} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="videocam-off-outline" color="secondary" />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  inset: {
    width: size.emblem,
    aspectRatio: 16 / 9,
    alignItems: 'center',
    borderRadius: radius.sm,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
}));
