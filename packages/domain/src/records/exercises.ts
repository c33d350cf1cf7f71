import type { Discipline } from '../core/index.ts';

const FOUNDATION = ['transitions', 'circles', 'stretching', 'poles', 'conditioning'] as const;

const BY_DISCIPLINE = {
  dressage: [
    'leg_yield',
    'shoulder_in',
    'half_pass',
    'lengthenings',
    'counter_canter',
    'flying_changes',
    'pirouettes',
    'test_riding',
  ],
  hunters: ['flatwork', 'two_point', 'gymnastics', 'lines', 'courses', 'lead_changes'],
  reining: ['sliding_stops', 'spins', 'rollbacks', 'lead_changes', 'rundowns', 'pattern'],
  cutting: ['flag_work', 'herd_work', 'cow_work', 'stops_and_turns', 'dry_work'],
  barrel_racing: ['slow_work', 'rate', 'barrel_turns', 'alley_work', 'full_runs'],
  ranch: ['extended_gaits', 'side_pass', 'gates', 'obstacles', 'roping', 'cow_work', 'pattern'],
} as const satisfies Record<Discipline, readonly string[]>;

export type Exercise = (typeof FOUNDATION)[number] | (typeof BY_DISCIPLINE)[Discipline][number];

export const EXERCISES: readonly Exercise[] = [
  ...new Set([...FOUNDATION, ...Object.values(BY_DISCIPLINE).flat()]),
];

/** What the ride form offers: the discipline's own exercises, then those that every horse does. */
export function exercisesFor(discipline: Discipline | null | undefined): Exercise[] {
  return [...(discipline ? BY_DISCIPLINE[discipline] : []), ...FOUNDATION];
}
