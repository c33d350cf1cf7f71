import { operatorApi } from '@railside/domain/operator';
import type { Charge } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { Action } from './Action.tsx';

export function RefundAction({ charge }: { charge: Charge }): ReactElement {
  const { kind, itemId, credits, rider, provider } = charge;
  return (
    <Action
      label="Refund"
      tone="primary"
      title={`Refund ${credits} credits to ${rider.displayName} for this ${kind}?`}
      effect={`${provider.displayName}'s earning is reversed, even if it has been paid out. A review of the ${kind} stays.`}
      noteLabel={`Reason, which ${rider.displayName} will read`}
      perform={({ note, send }) => send(operatorApi.refund, { body: { kind, itemId, note } })}
    />
  );
}
