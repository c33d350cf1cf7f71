import { archiveApi, archiveBytes, type ArchiveSize } from '@railside/domain/archive';
import { MIB } from '@railside/domain/core';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { serverUrl } from '../../api/client';
import { useAction, useRouteQuery } from '../../api/hooks';
import {
  Button,
  ChipGroup,
  ErrorNotice,
  Field,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { useUser } from '../../context/session';
import { freeBytes } from '../../device/storage/scratchFiles';
import { network } from '../../device/system/network';
import { openInSystem } from '../../device/system/openInSystem';
import { useTranslation } from '../../i18n';
import { formatSize } from '../../i18n/uploadText';
import { SPARE_BYTES } from '../../lib/uploads/intake';
import { UnsentWarning } from './UnsentWarning';

const COSTLY_ON_MOBILE_DATA = 100 * MIB;

/** The browser does the downloading: it carries on with the app closed, and keeps no second copy. */
function Download({ size }: { size: ArchiveSize }): ReactElement {
  const { t } = useTranslation();
  const [videos, setVideos] = useState('all');
  const cellular = useSyncExternalStore(network.subscribe, network.isCellular);
  const link = useAction(archiveApi.link, {
    onSuccess: ({ path }) => openInSystem(serverUrl(path)),
  });
  const [bytes, free] = [archiveBytes(size, videos), freeBytes()];
  const fits = bytes + SPARE_BYTES <= free;
  const years = size.videoYears.map(({ year }) => ({ value: year, label: year }));
  return (
    <>
      {years.length > 0 && (
        <Field label={t('files.archive.videos')}>
          <ChipGroup
            label={t('files.archive.videos')}
            options={[
              { value: 'all', label: t('files.archive.all') },
              ...(years.length > 1 ? years : []),
              { value: 'none', label: t('files.archive.none') },
            ]}
            selected={videos}
            onPress={(choice) => {
              setVideos(choice);
              link.reset();
            }}
          />
        </Field>
      )}
      {!fits && (
        <Notice
          tone="fault"
          icon="phone-portrait-outline"
          message={t('files.archive.noRoom', { free: formatSize(free) })}
        />
      )}
      {fits && cellular && bytes > COSTLY_ON_MOBILE_DATA && (
        <Notice tone="waiting" icon="cellular-outline" message={t('files.archive.mobileData')} />
      )}
      <ErrorNotice error={link.error} />
      {link.isSuccess && (
        <Notice
          tone="good"
          icon="download-outline"
          title={t('files.archive.started')}
          message={t('files.archive.startedHint')}
        />
      )}
      <Button
        variant={link.isSuccess ? 'secondary' : 'primary'}
        label={t(link.isSuccess ? 'files.archive.again' : 'files.archive.download', {
          size: formatSize(bytes),
        })}
        busy={link.isPending}
        disabled={!fits}
        onPress={() => link.mutate({ query: { videos } })}
      />
    </>
  );
}

export function DownloadDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const size = useRouteQuery('rides', archiveApi.size, {}, { staleTime: 0 });
  return (
    <Screen title={t('files.archive.title')}>
      <Text>{t(role === 'provider' ? 'files.archive.provider' : 'files.archive.rider')}</Text>
      <UnsentWarning />
      <QueryView query={size}>{(loaded) => <Download size={loaded} />}</QueryView>
    </Screen>
  );
}
