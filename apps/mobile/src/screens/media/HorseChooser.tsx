import { picturePoint, type Size } from '@railside/domain/critiques';
import type { HorseChoice } from '@railside/domain/media';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useChooseHorse } from '../../api/closeUps';
import { Button, ErrorNotice, Row, Text } from '../../components';
import {
  PlayerFrame,
  Timeline,
  Transport,
  useEngineState,
  useKeptWaiting,
  VideoSurface,
  type Pictured,
} from '../../components/player';
import { useTranslation } from '../../i18n';
import type { RidePlayer } from '../../lib/player/ridePlayer';
import { makeStyles } from '../../theme';

interface Props {
  rideId: string;
  /** It must be playing the wide copy, since a tap is measured on that. */
  player: Pictured<RidePlayer>;
  video: Size;
  onChosen: () => void;
  onCancel: () => void;
}

/** Asks which horse the close-up should follow. */
export function HorseChooser({ rideId, player, video, onChosen, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const choose = useChooseHorse(onChosen);
  const pictureLate = useKeptWaiting(player);
  const [tapped, setTapped] = useState<HorseChoice>();
  // A tap belongs to its frame.
  const choice = useEngineState(player.state, ({ positionSec }) =>
    tapped?.t === positionSec ? tapped : undefined,
  );

  function tap({ nativeEvent }: GestureResponderEvent, picture: Size): void {
    player.pause();
    const [x, y] = picturePoint(nativeEvent.locationX, nativeEvent.locationY, picture);
    setTapped({ t: player.position(), x, y });
  }

  return (
    <>
      <PlayerFrame
        video={video}
        picture={
          <VideoSurface
            player={player}
            video={video}
            overlay={(picture) => (
              <View
                accessible
                role="img"
                aria-label={t('player.closeUp.tap')}
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => !pictureLate}
                onResponderRelease={(event) => tap(event, picture)}
              >
                {choice && (
                  <View
                    style={[
                      styles.ring,
                      { left: choice.x * picture.width, top: choice.y * picture.height },
                    ]}
                  />
                )}
              </View>
            )}
          />
        }
        timeline={<Timeline source={player} />}
        transport={<Transport player={player} />}
      />
      <Text variant="section" center>
        {t('player.closeUp.tap')}
      </Text>
      <Text color="secondary" center>
        {t('player.closeUp.tapHint')}
      </Text>
      <ErrorNotice error={choose.error} />
      <Row wrap gap="sm" align="stretch">
        <Button grow variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          grow
          label={t('player.closeUp.follow')}
          disabled={!choice}
          busy={choose.isPending}
          onPress={() => choice && choose.mutate({ params: { id: rideId }, body: choice })}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  ring: {
    position: 'absolute',
    width: size.field,
    height: size.field,
    marginLeft: -size.field / 2,
    marginTop: -size.field / 2,
    borderWidth: space.xs,
    borderRadius: radius.round,
    borderColor: colors.good,
    pointerEvents: 'none',
  },
}));
