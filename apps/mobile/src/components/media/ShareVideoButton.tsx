import { safeFileName } from '@railside/domain/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useHorse } from '../../api/journal';
import { localFiles } from '../../device/storage/localFiles';
import { needsAnotherTap, shareFile, type SharedFile } from '../../device/system/share';
import { toast } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import type { RideEntry } from '../../lib/journal/types';
import { useKeptVideo } from '../../services/uploads/hooks';
import { copiesOf, fetchCopy, type VideoCopy } from '../../services/uploads/sharing';
import { Button, IconButton } from '../controls/Button';
import type { IconName } from '../display/Icon';
import { ErrorNotice } from '../feedback/Notice';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';
import { rideTitle } from '../records/labels';
import { useWatchedWork } from './useWatchedWork';
import { WorkProgress } from './WorkProgress';

const ICONS: Record<VideoCopy['kind'], IconName> = {
  playback: 'videocam-outline',
  untagged: 'videocam-outline',
  close: 'scan-outline',
  original: 'download-outline',
};

function discard(file: SharedFile | undefined): void {
  if (file?.temporary) localFiles.drop(file.uri);
}

interface Props {
  ride: RideEntry;
  copies: VideoCopy[];
  onDone: () => void;
}

function Copies({ ride, copies, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const horse = useHorse(ride.horseId);
  const work = useWatchedWork();
  const [step, setStep] = useState<'downloading' | 'preparing'>('downloading');
  const [ready, setReady] = useState<SharedFile>();
  useEffect(() => () => discard(ready), [ready]);

  function take(copy: VideoCopy): void {
    const words = [horse?.name, rideTitle(ride), copy.kind === 'close' && t('clips.share.close')];
    const name = safeFileName([ride.rideDate, ...words].filter(Boolean).join(' '));
    setStep('video' in copy ? 'preparing' : 'downloading');
    work.run(async (watched) => {
      const file = await fetchCopy(copy, name, watched);
      if (watched.signal.aborted) return discard(file);
      if (needsAnotherTap(file)) return setReady(file);
      await shareFile(file);
      onDone();
    });
  }

  if (work.percent !== undefined) {
    return <WorkProgress work={work} label={t(`clips.share.${step}`)} />;
  }
  if (ready) {
    return (
      <Button
        icon="share-outline"
        label={t('clips.share.ready')}
        onPress={() => shareFile(ready).then(onDone, toast.error)}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={work.error} />
      {copies.map((copy) => (
        <ListRow
          key={copy.kind}
          icon={ICONS[copy.kind]}
          title={t(`clips.share.${copy.kind}`)}
          subtitle={t(`clips.share.${copy.kind}Hint`)}
          onPress={() => take(copy)}
        />
      ))}
    </>
  );
}

/** Offers a ride's video to the share sheet. Draws nothing for a ride that has none. */
export function ShareVideoButton({ ride }: { ride: RideEntry }): ReactElement | null {
  const { t } = useTranslation();
  const copies = copiesOf(ride, useKeptVideo(ride.id));
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (copies.length === 0) return null;
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('clips.share.action')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('clips.share.action')} onClose={close}>
        {open && <Copies ride={ride} copies={copies} onDone={close} />}
      </Sheet>
    </>
  );
}
