import type { Role } from '@railside/domain/accounts';

const instantFormat = new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeStyle: 'short' });
const dayFormat = new Intl.DateTimeFormat('en', { dateStyle: 'long', timeZone: 'UTC' });

export function formatInstant(instant: string): string {
  return instantFormat.format(new Date(instant));
}

export function formatWeek(monday: string): string {
  return `Week of ${dayFormat.format(new Date(monday))}`;
}

/** `barrel_racing` as "Barrel racing". */
export function humanize(code: string): string {
  return code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
}

export function fieldText(form: FormData, name: string): string {
  return form.get(name) as string;
}

export function roleName(role: Role | null): string {
  if (role === null) return 'No role yet';
  return role === 'admin' ? 'Operator' : humanize(role);
}

/** Seconds as `m:ss`, with a minus sign for a time before zero. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(Math.abs(seconds));
  const sign = seconds <= -1 ? '−' : '';
  return `${sign}${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}
