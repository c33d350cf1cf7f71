import { operatorApi, type Overview, type SetupStep } from '@railside/domain/operator';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { useRoute } from '../../api/queries.ts';
import { Loaded } from '../../components/Loaded.tsx';
import { Page } from '../../components/Page.tsx';
import { formatCount } from '../../format.ts';
import { FailedJobs } from './FailedJobs.tsx';
import { Weeks } from './Weeks.tsx';

const SET_HERE: Partial<Record<SetupStep, string>> = {
  prices: 'Set prices',
  terms: 'Write terms',
};

const WAYS_TO_SELL: SetupStep[] = ['prices', 'receipts'];

interface TileProps {
  label: string;
  count: number;
  href?: string;
}

function Tile({ label, count, href }: TileProps): ReactElement {
  const look = { className: 'card tile', 'data-any': count > 0 };
  const content = (
    <>
      <strong>{formatCount(count)}</strong> {label}
    </>
  );
  return href ? (
    <Link {...look} href={href}>
      {content}
    </Link>
  ) : (
    <p {...look}>{content}</p>
  );
}

function Gaps({ missing }: Pick<Overview, 'missing'>): ReactElement | null {
  if (missing.length === 0) return null;
  return (
    <section className="stack">
      <h2>Not set up yet</h2>
      <ul className="card stack gaps">
        {missing.map(({ step, text }) => (
          <li key={step}>
            {text} {SET_HERE[step] && <Link href={`/settings/${step}`}>{SET_HERE[step]}</Link>}
          </li>
        ))}
      </ul>
    </section>
  );
}

/** Until something is on sale, what to set up comes first. */
function Figures({ overview }: { overview: Overview }): ReactElement {
  const { waiting, deadJobs, credits, missing } = overview;
  const selling = WAYS_TO_SELL.some((way) => !missing.some(({ step }) => step === way));
  return (
    <>
      {!selling && <Gaps missing={missing} />}
      <section className="stack">
        <h2>Waiting for you</h2>
        <div className="tiles waiting">
          <Tile label="Applications" count={waiting.applications} href="/providers" />
          <Tile label="Open reports" count={waiting.reports} href="/reports" />
          <Tile label="Unpaid orders" count={waiting.orders} href="/orders" />
          <Tile label="Unsent payouts" count={waiting.payouts} href="/payouts" />
          <Tile label="Failed jobs" count={deadJobs.reduce((sum, { jobs }) => sum + jobs, 0)} />
        </div>
        {deadJobs.length > 0 && <FailedJobs kinds={deadJobs} />}
      </section>
      <Weeks {...overview} />
      <section className="stack">
        <h2>Credits</h2>
        <div className="tiles">
          <Tile label="Unspent by riders" count={credits.available + credits.held} />
          <Tile label="Of those, held for work" count={credits.held} />
          <Tile label="Earned, not yet in a payout" count={credits.owed} />
        </div>
      </section>
      {selling && <Gaps missing={missing} />}
    </>
  );
}

export function OverviewPage(): ReactElement {
  const query = useRoute(operatorApi.overview, {});
  return (
    <Page title="Overview">
      <Loaded query={query}>{(overview) => <Figures overview={overview} />}</Loaded>
    </Page>
  );
}
