import {
  OUTCOMES_BY_KIND,
  operatorApi,
  type ReportCase,
  type ReportOutcome,
} from '@railside/domain/operator';
import { isItemKind } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Action } from '../components/Action.tsx';
import { Facts } from '../components/Facts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { ProviderById } from '../components/ProviderCard.tsx';
import { Status } from '../components/Status.tsx';
import { ItemEvidence } from '../evidence/ItemEvidence.tsx';
import { MessageEvidence } from '../evidence/MessageEvidence.tsx';
import { formatInstant } from '../format.ts';

const OUTCOMES: Record<ReportOutcome, { label: string; effect: string; tone?: 'primary' }> = {
  refunded: {
    label: 'Refund',
    tone: 'primary',
    effect:
      "The rider gets the full price back, and the provider's earning is reversed. A review stays.",
  },
  hidden: {
    label: 'Hide review',
    tone: 'primary',
    effect: "The review leaves the provider's profile and their rating.",
  },
  dismissed: {
    label: 'Dismiss',
    effect: 'The report closes, and any earning that it held back joins the next payout.',
  },
};

const HIDE_MESSAGE = {
  ...OUTCOMES.hidden,
  label: 'Hide message',
  effect: "The message's words leave the conversation, for both people. This report keeps them.",
};

function Outcomes({ report }: { report: ReportCase }): ReactElement[] {
  const outcomes = report.kind === 'message' ? { ...OUTCOMES, hidden: HIDE_MESSAGE } : OUTCOMES;
  return OUTCOMES_BY_KIND[report.kind].map((outcome) => (
    <Action
      key={outcome}
      {...outcomes[outcome]}
      title={`${outcomes[outcome].label}?`}
      noteLabel={`Your answer to ${report.reporter.displayName}`}
      perform={({ note, send }) =>
        send(operatorApi.decideReport, { params: { id: report.id }, body: { outcome, note } })
      }
    />
  ));
}

export function ReportPage({ id }: { id: string }): ReactElement {
  const query = useRoute(operatorApi.report, { params: { id } });
  return (
    <Page title="Report" tools={query.data?.status === 'open' && <Outcomes report={query.data} />}>
      <Loaded query={query}>
        {(report) => (
          <>
            <section className="card stack">
              <div className="row">
                <h2>
                  <PersonLink person={report.reporter} /> reported a {report.kind} by{' '}
                  <PersonLink person={report.subject} />
                </h2>
                <Status status={report.status} />
              </div>
              <p className="quiet">{formatInstant(report.createdAt)}</p>
              <Facts
                facts={{
                  Reason: report.reason,
                  'Text when reported': report.excerpt,
                  Answer: report.answer,
                }}
              />
            </section>
            {isItemKind(report.kind) && <ItemEvidence kind={report.kind} id={report.targetId} />}
            {report.kind === 'message' && <MessageEvidence report={report} />}
            {report.kind === 'profile' && <ProviderById id={report.targetId} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
