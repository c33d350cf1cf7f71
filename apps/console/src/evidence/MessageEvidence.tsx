import { operatorApi, type ReportCase } from '@railside/domain/operator';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Loaded } from '../components/Loaded.tsx';
import { formatInstant } from '../format.ts';

/** The reported message among the few around it. The rest of the conversation stays private. */
export function MessageEvidence({ report }: { report: ReportCase }): ReactElement {
  const query = useRoute(operatorApi.reportedMessages, { params: { id: report.id } });
  return (
    <section className="card stack">
      <h2>The message and its context</h2>
      <Loaded query={query}>
        {({ items }) => (
          <ol className="quoted-messages stack">
            {items.map(({ id, senderName, createdAt, text, removed, cardKind }) => (
              <li key={id} aria-current={id === report.targetId}>
                <p className="quiet">
                  {senderName} · {formatInstant(createdAt)}
                  {id === report.targetId && <strong> · Reported</strong>}
                </p>
                {removed ? <p className="quiet">Hidden by an operator</p> : <p>{text}</p>}
                {cardKind && <p className="quiet">Attached: a {cardKind}</p>}
              </li>
            ))}
          </ol>
        )}
      </Loaded>
    </section>
  );
}
