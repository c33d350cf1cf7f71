import type { CritiqueDetail, CritiqueVideo } from '@railside/domain/critiques';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useNarration } from '../../api/critiques';
import { Avatar, Card, Column, Icon, Notice, Pill, QueryView, Row, Text } from '../../components';
import { CritiquePlayer } from '../../components/critiques/CritiquePlayer';
import { statusPill } from '../../components/critiques/labels';
import {
  FullScreenButton,
  PlayerFrame,
  Timeline,
  Transport,
  useRidePlayer,
  VideoSurface,
} from '../../components/player';
import { linkTo } from '../../components/player/hooks';
import { AskButton } from '../../components/threads/AskButton';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

export interface CritiqueProps {
  critique: CritiqueDetail;
}

export function Byline({
  critique,
  name,
  note,
}: CritiqueProps & { name: string; note: string }): ReactElement {
  return (
    <Row testID="critique-status">
      <Avatar name={name} />
      <Column grow gap="xxs">
        <Text variant="row" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color="secondary">
          {note}
        </Text>
      </Column>
      <Pill {...statusPill(critique)} />
    </Row>
  );
}

export function Passage({
  title,
  text,
}: {
  title: string;
  text: string | null;
}): ReactElement | null {
  if (!text) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="accent" role="heading">
          {title}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Card>
  );
}

export function WriteUp({ critique: { summary, homework } }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Passage title={t('critiques.summary')} text={summary} />
      {homework.length > 0 && (
        <Card>
          <Text variant="label" color="accent" role="heading">
            {t('critiques.homework')}
          </Text>
          {homework.map((item, index) => (
            <Row key={index} align="flex-start" gap="sm">
              <Icon name="arrow-forward" color="good" />
              <Column grow>
                <Text>{item}</Text>
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

export function RidePreview({ video }: { video: CritiqueVideo }): ReactElement {
  const player = useRidePlayer(video);
  const [fullScreen, setFullScreen] = useState(false);
  return (
    <PlayerFrame
      video={video}
      picture={<VideoSurface player={player} video={video} />}
      timeline={<Timeline source={player} />}
      transport={
        <Transport player={player}>
          <FullScreenButton active={fullScreen} onChange={setFullScreen} />
        </Transport>
      }
      fullScreen={fullScreen}
      onExitFullScreen={() => setFullScreen(false)}
    />
  );
}

function Playback({ critique, video }: CritiqueProps & { video: CritiqueVideo }): ReactElement {
  const { params } = useRoute<ScreenProps<'Critique'>['route']>();
  const narration = useNarration(critique.id);
  const { data } = narration;
  const voice = useMemo(
    () => (data ? [{ durationSec: data.durationSec, link: linkTo(data.audioKey) }] : []),
    [data],
  );
  return (
    <QueryView compact query={narration}>
      {(loaded) => (
        <CritiquePlayer
          video={video}
          narration={loaded}
          voice={voice}
          startSec={Number(params.atSec)}
          below={(stop) => <AskButton critique={critique} stop={stop} />}
        />
      )}
    </QueryView>
  );
}

/** The narrated critique once there is one, and until then the ride. Or why there is neither. */
export function Footage({ critique }: CritiqueProps): ReactElement | null {
  const { t } = useTranslation();
  const { video, deliveredAt, expiresAt, rideDeleted } = critique;
  if (video && deliveredAt) return <Playback critique={critique} video={video} />;
  if (video && expiresAt) return <RidePreview video={video} />;
  if (expiresAt)
    return <Notice icon="hourglass-outline" message={t('critiques.errors.video_not_ready')} />;
  if (!deliveredAt) return null;
  return (
    <Notice
      tone="neutral"
      icon="videocam-off-outline"
      message={t(rideDeleted ? 'critiques.rideDeleted' : 'critiques.accessEnded')}
    />
  );
}
