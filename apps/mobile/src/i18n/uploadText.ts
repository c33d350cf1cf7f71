import { GIB, MIB } from '@railside/domain/core';
import { lengthOf } from '../lib/uploads/lengths';
import type { FailureCause, LocalVideo, UploadView } from '../lib/uploads/types';
import { formatClock, formatMinutes, formatNumber, joinDetails } from './format';
import { i18n } from './index';

/** `bytes` in the unit that suits `scale`, so that "0.4 of 1.2 GB" has only one. */
function inUnits(bytes: number, scale: number): { amount: string; unit: string } {
  const [unit, size] = scale >= GIB ? ['GB', GIB] : ['MB', MIB];
  const maximumFractionDigits = scale / size < 10 || size === GIB ? 1 : 0;
  return { amount: formatNumber(bytes / size, { maximumFractionDigits }), unit };
}

export function formatSize(bytes: number): string {
  const { amount, unit } = inUnits(bytes && Math.max(bytes, MIB / 10), bytes);
  return `${amount}\u00a0${unit}`;
}

export function failureText(cause: FailureCause): string {
  return i18n.t(`media.causes.${cause}`);
}

function timeLeft(seconds: number): string {
  const { t } = i18n;
  const time = formatMinutes(Math.round(seconds / 60));
  return seconds < 60 ? t('media.upload.almostDone') : t('media.upload.timeLeft', { time });
}

/** "Uploading 412 of 980 MB · 3 min left" */
export function uploadText({ phase, sentBytes, video: { sizeBytes } }: UploadView): string {
  const { t } = i18n;
  const share = t('media.upload.share', {
    sent: inUnits(sentBytes, sizeBytes).amount,
    total: formatSize(sizeBytes),
  });
  switch (phase.name) {
    case 'failed':
      return failureText(phase.cause);
    case 'uploading':
      return joinDetails(
        t('media.upload.uploading', { share }),
        phase.secondsLeft !== null && timeLeft(phase.secondsLeft),
      );
    case 'waiting':
      return joinDetails(t(`media.upload.waiting.${phase.on}`), share);
    case 'untrimmed':
    case 'preparing':
    case 'finishing':
      return t(`media.upload.${phase.name}`);
    default:
      return joinDetails(t(`media.upload.${phase.name}`), share);
  }
}

/** The length that its ride will have, if this device can tell. */
export function videoLength(video: LocalVideo): string | undefined {
  const seconds = video.span ? video.span.endSec - video.span.startSec : lengthOf(video);
  return seconds ? formatClock(Math.round(seconds)) : undefined;
}

/** "2:05 · 240 MB" */
export function videoText(video: LocalVideo): string {
  return joinDetails(videoLength(video), formatSize(video.sizeBytes));
}
