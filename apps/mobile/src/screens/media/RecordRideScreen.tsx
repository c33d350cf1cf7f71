import { usePreventRemove } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, EmptyState, LoadingState, PermissionNotice, Screen } from '../../components';
import { useRiderUploads } from '../../services/uploads/hooks';
import { askToRecord } from '../../device/media/rideCamera';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useRecording } from './useRecording';
import { Viewfinder } from './Viewfinder';

export function RecordRideScreen({ route, navigation }: ScreenProps<'RecordRide'>): ReactElement {
  const { t } = useTranslation();
  const uploads = useRiderUploads();
  const [broken, setBroken] = useState(false);
  const access = useQuery({
    queryKey: ['may record'],
    queryFn: askToRecord,
    networkMode: 'always',
    // Android's own prompt takes the focus, so asking again on its return would never end.
    staleTime: 'static',
    gcTime: 0,
  });
  const recording = useRecording((file) =>
    uploads.take(file, { recorded: true, rideId: route.params?.rideId }),
  );
  const { stage } = recording;

  // Unmounting the camera would lose the ride, so Back ends the recording and saves it first.
  usePreventRemove(stage === 'recording' || stage === 'saving', recording.stop);
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  if (access.data === null && !broken) {
    return (
      <Viewfinder
        recording={recording}
        onClose={navigation.goBack}
        onFailed={() => setBroken(true)}
      />
    );
  }
  const retry = (): void => {
    setBroken(false);
    void access.refetch();
  };
  return (
    <Screen title={t('media.record.title')}>
      {access.isPending && <LoadingState />}
      {access.data && (
        <PermissionNotice
          permission={access.data}
          reason={t('media.record.reason')}
          onRetry={retry}
        />
      )}
      {(broken || access.isError) && (
        <EmptyState icon="videocam-off-outline" title={t('media.record.noCamera')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
