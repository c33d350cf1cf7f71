import { ApiError } from '@railside/client/api';
import { operatorApi } from '@railside/domain/operator';
import { printedReference, type OrderCase } from '@railside/domain/orders';
import { moneyText } from '@railside/domain/payouts';
import { useState, type ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Action } from '../components/Action.tsx';
import { Facts } from '../components/Facts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Status } from '../components/Status.tsx';
import { formatInstant, humanize } from '../format.ts';

function standing({ status, email, credits }: OrderCase): string {
  if (status === 'paid') return `Its ${credits} credits were added.`;
  if (email === null) return 'The rider deleted their account. Return any money that arrives.';
  return status === 'cancelled'
    ? 'This order was cancelled. If its money arrives, confirm it or return the money.'
    : 'Confirm it once the whole amount is in your account.';
}

function Decision({ order }: { order: OrderCase }): ReactElement {
  const { id, credits, rider } = order;
  const cancelled = order.status === 'cancelled';
  // The page may learn of a cancellation behind an open dialog, which is not the operator seeing it.
  const [seenCancelled, setSeenCancelled] = useState(cancelled);
  return (
    <div className="row">
      <Action
        label="Confirm payment"
        tone="primary"
        title={`Has ${moneyText(order)} arrived from ${rider.displayName}?`}
        effect={`They get ${credits} credits at once. This cannot be taken back.`}
        perform={({ send }) =>
          send(operatorApi.confirmOrder, {
            params: { id },
            body: { thoughCancelled: seenCancelled },
          }).catch((error: unknown) => {
            if (error instanceof ApiError && error.code === 'order_cancelled')
              setSeenCancelled(true);
            throw error;
          })
        }
      />
      {!cancelled && (
        <Action
          label="Mark unpaid"
          title={`Cancel the order of ${rider.displayName}?`}
          effect="If its money arrives after all, you can still confirm it."
          noteLabel={`Reason, which ${rider.displayName} will read`}
          perform={async ({ note, send }) => {
            await send(operatorApi.cancelOrder, { params: { id }, body: { note } });
            setSeenCancelled(true);
          }}
        />
      )}
    </div>
  );
}

export function OrderPage({ id }: { id: string }): ReactElement {
  const query = useRoute(operatorApi.order, { params: { id } });
  return (
    <Page title={`Order ${printedReference(query.data?.reference ?? '')}`}>
      <Loaded query={query}>
        {(order) => (
          <section className="card stack">
            <p role="status" className="row">
              <Status status={order.status} />
              {standing(order)}
            </p>
            <div className="figures">
              <Facts
                facts={{
                  Amount: moneyText(order),
                  Credits: order.credits,
                  Rider: <PersonLink person={order.rider} />,
                  Email: order.email,
                  Placed: formatInstant(order.createdAt),
                  [humanize(order.status)]: order.closedAt && formatInstant(order.closedAt),
                  Reason: order.reason,
                }}
              />
            </div>
            {order.status !== 'paid' && order.email !== null && <Decision order={order} />}
          </section>
        )}
      </Loaded>
    </Page>
  );
}
