import type { Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useReplay } from '../../../api/replays';
import { Card, GradientFrame, ProgressBar, Section, Text } from '../../../components';
import { VideoPoster } from '../../../components/media/VideoPoster';
import { HighlightsButton } from '../../../components/replays/MarkList';
import { playableMarks, useOpenReplay } from '../../../components/replays/marks';
import { useTranslation } from '../../../i18n';

/** The replay of a lesson that has been held, or what became of it. */
export function WatchReplay({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const replay = useReplay(lesson.id).data;
  const open = useOpenReplay(lesson.id, replay);
  if (!replay) return null;
  const { state, video, asked } = replay;
  if (video) {
    return (
      <Section title={t('player.replay.title')}>
        <GradientFrame flush>
          <VideoPoster
            label={t('player.replay.watch')}
            durationSec={video.durationSec}
            thumbnailKey={video.thumbnailKey}
            onPress={() => open()}
          />
        </GradientFrame>
        <HighlightsButton marks={playableMarks(replay)} onPlay={open} />
      </Section>
    );
  }
  const missed = asked && !!lesson.reason && !!lesson.metAt;
  if (state === 'ready' || (state === 'none' && !missed)) return null;
  const words = t(`player.replay.states.${state}`);
  return (
    <Card>
      <Text variant="row">{words}</Text>
      {state === 'preparing' && <ProgressBar label={words} />}
    </Card>
  );
}
