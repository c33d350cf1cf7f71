// Gives each column its role: by the rider's choice, or by its heading and its cells.
import type { ColumnRole } from '@railside/domain/imports';
import {
  fitsRole,
  holdsTypes,
  isRunningTotal,
  LENGTH_ROLES,
  mostly,
  roleByCells,
} from './columnCells.ts';
import { isDate } from './dates.ts';
import { partNamed, preferenceFor, type Heading, type HeadingRole } from './headings.ts';
import { OWN_MARK } from './resultCells.ts';

export interface Candidate {
  place: number;
  label: string;
  name: string;
  cells: string[];
  heading: Heading | undefined;
  chosen: ColumnRole | undefined;
}

type Headed = Omit<Candidate, 'heading' | 'chosen'> & { role: HeadingRole; rank: number };

/** Cells that fit outrank any heading. */
const FITTING = 10;

const isLength = (role: string): boolean => LENGTH_ROLES.some((each) => each === role);
const isTime = ({ role }: Headed): boolean => role === 'time' || isLength(role);
const isLevel = ({ label }: Headed): boolean => /^(level|nivel)$/i.test(label);

/** In the order in which they choose. Times come last, as the other columns say what they mean. */
function ranked(candidates: Candidate[]): Headed[] {
  const turnOf = ({ role }: Headed): number => ['duration', 'time'].indexOf(role);
  return candidates
    .flatMap(({ heading, chosen, ...column }) => {
      if (!heading || chosen) return [];
      const fits = fitsRole(heading.role, column.cells);
      const preference = column.cells.length > 0 ? preferenceFor(column.label) : 0;
      const rank = heading.certainty + preference + (fits ? FITTING : 0);
      return fits || heading.certainty === 2 ? { ...column, role: heading.role, rank } : [];
    })
    .sort((a, b) => turnOf(a) - turnOf(b) || b.rank - a.rank);
}

/** Each role goes to the column with the surest heading, of those whose cells fit it. */
export function assignRoles(
  candidates: Candidate[],
  isOwnHorse: (name: string) => boolean,
): Map<number, ColumnRole> {
  const roles = new Map<number, ColumnRole>();
  const taken = (role: ColumnRole): boolean => [...roles.values()].includes(role);
  const cellsIn = (role: ColumnRole): string[] =>
    candidates.find(({ place }) => roles.get(place) === role)?.cells ?? [];
  const give = (place: number, role: ColumnRole | undefined): void => {
    if (role && (role === 'note' || role === 'ignore' || !taken(role))) roles.set(place, role);
  };
  for (const { place, chosen } of candidates) {
    if (chosen === 'test' || (chosen && isLength(chosen))) roles.set(place, chosen);
    else give(place, chosen);
  }

  const {
    whole = [],
    phase = [],
    level = [],
  } = Object.groupBy(ranked(candidates), (column) =>
    isLevel(column) ? 'level' : (isTime(column) && partNamed(column.label)) || 'whole',
  );
  const times = whole.filter(isTime);
  const totals = times.length > 1 ? times.filter(isRunningTotal) : [];
  for (const column of whole.filter((each) => !totals.includes(each)))
    give(column.place, roleByCells(column, taken));
  for (const column of totals) {
    if (!LENGTH_ROLES.some(taken)) give(column.place, roleByCells(column, taken));
  }
  // With no total, the times at each gait add up to the ride's.
  for (const column of LENGTH_ROLES.some(taken) || taken('end') ? [] : phase) {
    const role = roleByCells(column, (other) => other === 'date');
    if (role && isLength(role)) roles.set(column.place, role);
  }
  // Beside a class, "Event" names the show.
  for (const { place, role, cells } of whole) {
    if (role === 'test' && !roles.has(place) && fitsRole('title', cells)) give(place, 'title');
  }
  // "First" and "3" are one test. A level with no score is only the horse's.
  const scores = cellsIn('result').filter(
    (cell) => parseFloat(cell) < 1 || parseFloat(cell) > OWN_MARK,
  );
  if (scores.length > 0) for (const { place } of level) roles.set(place, 'test');

  function byCellsAlone(
    role: ColumnRole,
    holds: (cells: string[]) => boolean,
    over?: ColumnRole,
  ): void {
    if (taken(role)) return;
    const found = candidates.find(
      ({ place, chosen, cells }) =>
        !chosen && [undefined, over].includes(roles.get(place)) && cells.length > 0 && holds(cells),
    );
    if (found) roles.set(found.place, role);
  }
  byCellsAlone('horse', (cells) => mostly(cells, isOwnHorse), 'title');
  const rows = Math.max(...candidates.map(({ cells }) => cells.length));
  const timed = LENGTH_ROLES.map(
    (role) => cellsIn(role).filter((cell) => /[1-9]/.test(cell)).length,
  );
  byCellsAlone('type', (cells) => holdsTypes(cells, rows - Math.max(...timed)));

  if (!taken('date')) {
    const unchosen = candidates.filter(({ chosen }) => !chosen);
    const dates = ({ cells }: Candidate): number => cells.filter(isDate).length;
    const [best] = unchosen.toSorted((a, b) => dates(b) - dates(a));
    if (best && dates(best) > 0) roles.set(best.place, 'date');
  }
  return roles;
}
