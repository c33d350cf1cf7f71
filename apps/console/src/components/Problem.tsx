import type { ReactElement } from 'react';
import { describeError } from '../api/client.ts';

export function Problem({ error }: { error: Error | null }): ReactElement | null {
  return (
    error && (
      <p role="alert" className="problem">
        {describeError(error)}
      </p>
    )
  );
}
