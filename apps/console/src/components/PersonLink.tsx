import type { Person } from '@railside/domain/accounts';
import type { ReactElement } from 'react';
import { Link } from 'wouter';

export function PersonLink({ person }: { person: Person }): ReactElement {
  return <Link href={`/users/${person.id}`}>{person.displayName}</Link>;
}
