import type { Attachment, Thread } from '@railside/domain/threads';
import dayjs from 'dayjs';
import type { IconName } from '../../components';
import { i18n } from '../../i18n';
import { formatClock, formatDay, formatTime } from '../../i18n/format';

const { t } = i18n;

export const ATTACHMENT_ICONS: Record<Attachment['kind'], IconName> = {
  ride: 'horse',
  lesson: 'headset-outline',
  critique: 'videocam-outline',
};

/** "At 0:42" */
export function momentLabel(atSec: number | null | undefined): string | null {
  return typeof atSec === 'number' ? t('threads.atMoment', { time: formatClock(atSec) }) : null;
}

/** The time for today, and otherwise the day. */
export function whenLabel(instant: string): string {
  return dayjs().isSame(instant, 'day') ? formatTime(instant) : formatDay(instant);
}

/** One line for an entry: its words, or what it is. */
export function entryLine(
  entry: Pick<NonNullable<Thread['last']>, 'kind' | 'text' | 'removed'>,
): string {
  if (entry.kind !== 'message') return t(`threads.entries.${entry.kind}`);
  if (entry.removed) return t('threads.removed');
  return entry.text.replace(/\s+/g, ' ') || t('threads.attachment');
}
