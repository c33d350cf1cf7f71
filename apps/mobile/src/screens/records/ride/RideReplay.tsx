import { replaysApi } from '@railside/domain/replays';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import { Button, Dialog, ErrorNotice } from '../../../components';
import { HighlightsButton, MarkList } from '../../../components/replays/MarkList';
import { useReplayMarks } from '../../../components/replays/useReplayMarks';
import { useJournal } from '../../../context/journal';
import { useTranslation } from '../../../i18n';
import type { RideEntry } from '../../../lib/journal/types';
import { useAppNavigation } from '../../../navigation/routes';

const FIRST_MARKS = 4;

/** The coach's marks, on a ride whose video is a lesson's replay. */
export function RideMarks({ ride }: { ride: RideEntry }): ReactElement {
  const navigation = useAppNavigation();
  const marks = useReplayMarks(ride);
  const onPlay = (play: string): void =>
    navigation.navigate('RidePlayer', { rideId: ride.id, play });
  return (
    <>
      <HighlightsButton marks={marks} onPlay={onPlay} />
      <MarkList first={FIRST_MARKS} marks={marks} onPlay={onPlay} />
    </>
  );
}

export function DeleteReplay({
  ride: { replay, lessonId },
}: {
  ride: RideEntry;
}): ReactElement | null {
  const { t } = useTranslation();
  const journal = useJournal();
  const [asking, setAsking] = useState(false);
  const remove = useAction(replaysApi.remove, {
    invalidates: ['lessons'],
    onSuccess: () => journal.sync(),
  });
  if (!replay || !lessonId) return null;
  return (
    <>
      <ErrorNotice error={remove.error} />
      <Button
        variant="plainDanger"
        label={t('player.replay.delete')}
        busy={remove.isPending}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('player.replay.deleteTitle')}
        message={t('player.replay.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setAsking(false);
          remove.mutate({ params: { id: lessonId } });
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
