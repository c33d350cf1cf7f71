import type { ReactElement } from 'react';
import { describeProblem, type Attempt } from '../api/problems.ts';

interface Props {
  error: Error | null;
  attempt: Attempt;
}

export function Problem({ error, attempt }: Props): ReactElement | null {
  return (
    error && (
      <p role="alert" className="problem">
        {describeProblem(error, attempt)}
      </p>
    )
  );
}
