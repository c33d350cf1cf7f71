import { walletApi, type Charge, type ItemKind } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Facts } from '../components/Facts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { RefundAction } from '../components/RefundAction.tsx';
import { ItemEvidence } from '../evidence/ItemEvidence.tsx';
import { formatInstant, humanize } from '../format.ts';

function ChargeFacts({ charge }: { charge: Charge }): ReactElement {
  const { rider, provider, credits, chargedAt, refund } = charge;
  return (
    <section className="card figures">
      <Facts
        facts={{
          Rider: <PersonLink person={rider} />,
          Provider: <PersonLink person={provider} />,
          Charged: `${credits} credits, ${formatInstant(chargedAt)}`,
          Refunded: refund && formatInstant(refund.refundedAt),
          'Reason for the refund': refund && refund.reason,
        }}
      />
    </section>
  );
}

/** One critique or lesson, with what a refund is judged on. */
export function ItemPage({ kind, id }: { kind: ItemKind; id: string }): ReactElement {
  const query = useRoute(walletApi.charge, { params: { id } });
  const charge = query.data?.charge;
  return (
    <Page
      title={humanize(kind)}
      tools={charge?.refund === null && <RefundAction charge={charge} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            {charge ? (
              <ChargeFacts charge={charge} />
            ) : (
              <p className="quiet">
                The rider has not been charged, so there is nothing to refund.
              </p>
            )}
            <ItemEvidence kind={kind} id={id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
