import type { RideFields } from '@railside/domain/records';
import type { DayMark } from '../../../components/calendar/WeekStrip';
import { i18n } from '../../../i18n';

const LOOKS = {
  plan: { icon: 'ellipse-outline', color: 'ink' },
  ride: { icon: 'ellipse', color: 'accent' },
  lesson: { icon: 'triangle', color: 'lesson' },
  care: { icon: 'square', color: 'waiting' },
} as const satisfies Record<string, Omit<DayMark, 'label'>>;

export type MarkKind = keyof typeof LOOKS;
export const MARK_KINDS = Object.keys(LOOKS) as MarkKind[];

export const markOf = (kind: MarkKind): DayMark => ({
  ...LOOKS[kind],
  label: i18n.t(`plans.marks.${kind}`),
});

export const isLesson = (ride: RideFields): boolean => ride.type === 'lesson' || !!ride.lessonId;
