import type { ReactElement } from 'react';
import { humanize } from '../format.ts';

const TONES: Record<string, 'good' | 'waiting' | 'fault'> = {
  approved: 'good',
  sent: 'good',
  paid: 'good',
  completed: 'good',
  delivered: 'good',
  pending: 'waiting',
  open: 'waiting',
  waiting: 'waiting',
  rejected: 'fault',
  rejected_before: 'fault',
  suspended: 'fault',
  failed: 'fault',
  no_show: 'fault',
};

export function Status({ status }: { status: string }): ReactElement {
  return (
    <span className="pill" data-tone={TONES[status]}>
      {humanize(status)}
    </span>
  );
}
