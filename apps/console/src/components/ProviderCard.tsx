import { operatorApi, type Applicant } from '@railside/domain/operator';
import { PROVIDER_DECISIONS, type ProviderDecision } from '@railside/domain/providers';
import type { ComponentProps, ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { formatInstant, humanize } from '../format.ts';
import { Action } from './Action.tsx';
import { Certificates } from './Certificates.tsx';
import { Facts } from './Facts.tsx';
import { Loaded } from './Loaded.tsx';
import { PersonLink } from './PersonLink.tsx';
import { Status } from './Status.tsx';

type Wording = Pick<ComponentProps<typeof Action>, 'tone' | 'effect' | 'noteLabel'>;

const DECISIONS: ({ decision: ProviderDecision } & Wording)[] = [
  {
    decision: 'approve',
    tone: 'primary',
    effect: 'They will set their prices next, and then appear in search.',
    noteLabel: 'What you checked',
  },
  {
    decision: 'reject',
    effect: 'They will read your reason, and can apply again.',
    noteLabel: 'Reason',
  },
  {
    decision: 'suspend',
    tone: 'danger',
    effect:
      'This hides them, cancels their lessons, expires their open critiques and returns the held credits to riders. They will read your reason.',
    noteLabel: 'Reason',
  },
  {
    decision: 'reinstate',
    tone: 'primary',
    effect: 'They can take work again. Cancelled work stays cancelled.',
    noteLabel: 'Reason',
  },
];

const DECIDED: Record<ProviderDecision, string> = {
  approve: 'Approved',
  reject: 'Rejected',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
};

function Decisions({ decisions }: Pick<Applicant, 'decisions'>): ReactElement[] {
  return decisions.map(({ decision, note, operatorName, createdAt }, index) => (
    <p key={index}>
      <span className="quiet">
        {DECIDED[decision]} by {operatorName}, {formatInstant(createdAt)}:
      </span>{' '}
      {note}
    </p>
  ));
}

export function ProviderCard({ provider }: { provider: Applicant }): ReactElement {
  const { id, displayName, photoUrl, status, checks, statusReason, decisions } = provider;
  const earlier = decisions.filter(({ note }) => note !== checks && note !== statusReason);
  const rejectedBefore =
    status === 'pending' && decisions.some(({ decision }) => decision === 'reject');
  return (
    <article className="card provider" aria-label={displayName}>
      {photoUrl ? (
        <a href={photoUrl} target="_blank" rel="noreferrer">
          <img className="portrait" src={photoUrl} alt={`Photo of ${displayName}`} />
        </a>
      ) : (
        <div className="portrait">No photo</div>
      )}
      <div className="stack">
        <div className="row">
          <h2>
            <PersonLink person={provider} />
          </h2>
          <Status status={status} />
          {rejectedBefore && <Status status="rejected_before" />}
        </div>
        <p className="quiet">
          {humanize(provider.kind)} · {provider.disciplines.map(humanize).join(', ')} ·{' '}
          {provider.email} · applied {formatInstant(provider.appliedAt)}
        </p>
        <Facts
          facts={{
            Background: provider.background,
            Credentials: provider.credentials,
            Certificates: <Certificates certificates={provider.certificates} />,
            Checked: checks,
            Reason: statusReason,
            'Earlier decisions': earlier.length > 0 ? <Decisions decisions={earlier} /> : null,
          }}
        />
        <div className="row">
          {DECISIONS.filter(({ decision }) => PROVIDER_DECISIONS[decision].from === status).map(
            ({ decision, ...wording }) => (
              <Action
                key={decision}
                {...wording}
                label={humanize(decision)}
                title={`${humanize(decision)} ${displayName}?`}
                perform={({ note, send }) =>
                  send(operatorApi.decideProvider, { params: { id }, body: { decision, note } })
                }
              />
            ),
          )}
        </div>
      </div>
    </article>
  );
}

export function ProviderById({ id }: { id: string }): ReactElement {
  const query = useRoute(operatorApi.provider, { params: { id } });
  return <Loaded query={query}>{(provider) => <ProviderCard provider={provider} />}</Loaded>;
}
