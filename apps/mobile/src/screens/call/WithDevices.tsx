import type { Seat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Button, EmptyState, LoadingState, PermissionNotice, Screen } from '../../components';
import { CaptureDenied } from '../../device/call/capture.types';
import { useTranslation } from '../../i18n';
import { DemoCameraRow } from './check/DemoCameraRow';
import { useDevices, type Devices } from './hooks/useDevices';

interface Props {
  seat: Seat;
  title: string;
  children: (devices: Devices) => ReactElement;
}

/** Opens the camera and microphone for its children, or explains why it can't. */
export function WithDevices({ seat, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { devices, error, preferences, retry } = useDevices(seat);
  if (devices) return children(devices);
  return (
    <Screen title={title}>
      {seat === 'camera' && preferences && (
        <DemoCameraRow preferences={preferences} reopen={retry} />
      )}
      {error instanceof CaptureDenied ? (
        <PermissionNotice
          permission={seat === 'camera' ? 'cameraAndMicrophone' : 'microphone'}
          reason={t(seat === 'camera' ? 'call.devices.denied' : 'call.devices.microphoneDenied')}
          onRetry={retry}
        />
      ) : error ? (
        <EmptyState
          icon={seat === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
          title={t(seat === 'camera' ? 'call.devices.failed' : 'call.devices.microphoneFailed')}
          message={t(
            seat === 'camera' ? 'call.devices.failedAdvice' : 'call.devices.microphoneAdvice',
          )}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
