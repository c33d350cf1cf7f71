import { MAX_CLIP_SECONDS, MAX_VIDEO_BYTES, type Span } from '@railside/domain/media';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useLocalVideo } from '../../api/media';
import {
  Button,
  EmptyState,
  ErrorNotice,
  LoadingState,
  Notice,
  Screen,
  Text,
} from '../../components';
import { useWatchedWork, type WatchedWork } from '../../components/media/useWatchedWork';
import { WorkProgress } from '../../components/media/WorkProgress';
import { SpanPicker } from '../../components/player';
import { useTranslation } from '../../i18n';
import { formatSize } from '../../i18n/uploadText';
import { bytesToSend, canBeTrimmed, lengthOf } from '../../lib/uploads/lengths';
import type { LocalVideo } from '../../lib/uploads/types';
import type { ScreenProps } from '../../navigation/routes';
import {
  useOfferedVideos,
  useRiderUploads,
  useUploads,
  useUploadsOpened,
} from '../../services/uploads/hooks';
import { useSideways } from './PlayerAndTools';
import { SpanChooser } from './SpanChooser';

interface Props {
  video: LocalVideo;
  /** What the rider had chosen when they last left. */
  chosen: Span | null;
  work: WatchedWork;
  onKeep: (span: Span) => void;
}

function Trimming({ video, chosen, work, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  const { trimmer } = useRiderUploads();
  const sideways = useSideways();
  const local = useLocalVideo(video);
  const durationSec = lengthOf(video) ?? 0;
  const [span, setSpan] = useState(
    chosen ?? { startSec: 0, endSec: Math.min(durationSec, MAX_CLIP_SECONDS) },
  );
  const cutting = work.percent !== undefined;
  function change(next: Span): void {
    if (cutting) return;
    setSpan(next);
    trimmer.choose(video, next).catch(console.warn);
  }

  const bytes = bytesToSend(video, span);
  const tooLarge = bytes > MAX_VIDEO_BYTES;
  const cost = tooLarge ? 'tooLarge' : video.cuttable ? 'sendsPart' : 'sendsAll';
  const notes = (
    <>
      <ErrorNotice error={work.error} />
      <Text variant="detail" color={cost === 'sendsPart' ? 'secondary' : 'waiting'} center>
        {t(`clips.trim.${cost}`, { size: formatSize(bytes) })}
      </Text>
    </>
  );
  const keep = (
    <Button
      small={sideways}
      label={t('clips.trim.keep')}
      disabled={tooLarge || cutting}
      onPress={() => onKeep(span)}
    />
  );
  // A sideways phone has no room for a footer, unless that has something to warn of.
  const quiet = sideways && cost === 'sendsPart' && !work.error;
  const footer = cutting ? (
    <WorkProgress work={work} label={t('clips.trim.cutting')} />
  ) : (
    !quiet && (
      <>
        {notes}
        {!sideways && keep}
      </>
    )
  );
  return (
    <Screen title={t('clips.trim.action')} actions={sideways ? keep : undefined} footer={footer}>
      {local.isLoading && <LoadingState />}
      {local.data && (
        <SpanChooser
          footage={{ ...local.data.shape, key: video.fileId, uri: local.data.uri }}
          span={span}
          onChange={change}
        >
          {quiet && notes}
        </SpanChooser>
      )}
      {!local.isLoading && !local.data && (
        <>
          <Notice icon="videocam-off-outline" message={t('clips.trim.noPicture')} />
          <SpanPicker durationSec={durationSec} span={span} onChange={change} />
        </>
      )}
    </Screen>
  );
}

export function TrimVideoScreen({ route, navigation }: ScreenProps<'TrimVideo'>): ReactElement {
  const { fileId } = route.params;
  const { t } = useTranslation();
  const { trimmer } = useRiderUploads();
  const opened = useUploadsOpened();
  const offered = useOfferedVideos().find((each) => each.fileId === fileId);
  const waiting = useUploads(
    ({ uploads }) =>
      uploads.find((each) => each.video.fileId === fileId && each.phase.name === 'untrimmed')
        ?.video,
  );
  const video = offered ?? waiting;
  const work = useWatchedWork();
  const [done, setDone] = useState(false);
  const chosen = useQuery({
    queryKey: ['trim choice', fileId],
    queryFn: () => trimmer.chosen(fileId),
    networkMode: 'always',
    gcTime: 0,
  });

  if (video && canBeTrimmed(video) && !chosen.isLoading) {
    const keep = (span: Span): void =>
      work.run(async (watched) => {
        await trimmer.trim(video, span, watched);
        if (watched.signal.aborted) return;
        setDone(true);
        if (navigation.isFocused()) navigation.goBack();
      });
    return <Trimming video={video} chosen={chosen.data ?? null} work={work} onKeep={keep} />;
  }
  const settling = !opened || chosen.isLoading || done || work.percent !== undefined;
  return (
    <Screen title={t('clips.trim.action')}>
      {settling ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="videocam-outline"
          title={t('clips.trim.gone')}
          message={t('clips.trim.goneHint')}
        />
      )}
    </Screen>
  );
}
