import { MAX_GRANT, operatorApi, type Account } from '@railside/domain/operator';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Link } from 'wouter';
import { useRoute } from '../api/queries.ts';
import { Action } from '../components/Action.tsx';
import { Facts } from '../components/Facts.tsx';
import { Ledger } from '../components/Ledger.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { ProviderById } from '../components/ProviderCard.tsx';
import { formatInstant, roleName } from '../format.ts';

function GrantCredits({ user }: { user: Account }): ReactElement {
  return (
    <Action
      label="Grant credits"
      tone="primary"
      title={`Grant credits to ${user.displayName}`}
      effect="They can spend them at once. A grant cannot be taken back."
      noteLabel="Reason"
      perform={({ note, form, send }) => {
        const body = { credits: Number(form.get('credits')), note };
        return send(operatorApi.grant, { params: { id: user.id }, body });
      }}
    >
      <label>
        Credits
        <input name="credits" type="number" min={1} max={MAX_GRANT} required />
      </label>
    </Action>
  );
}

function acceptances({ acceptedTerms, termsAcceptedAt }: Account): ReactNode {
  if (acceptedTerms.length === 0) {
    return termsAcceptedAt && `The app's own, ${formatInstant(termsAcceptedAt)}`;
  }
  return acceptedTerms.map(({ version, acceptedAt }) => (
    <p key={version}>
      <Link href={`/terms/${version}`}>Version {version}</Link>, {formatInstant(acceptedAt)}
    </p>
  ));
}

function AccountCard({ user }: { user: Account }): ReactElement {
  const [reset, setReset] = useState<{ code: string; expiresAt: string }>();
  const rider = user.role === 'rider';
  return (
    <section className="card stack">
      <div className="figures">
        <Facts
          facts={{
            Email: user.deleted ? null : user.email,
            Role: roleName(user.role),
            Joined: formatInstant(user.createdAt),
            'Accepted the terms': acceptances(user),
            Available: rider ? user.available : null,
            Held: rider ? user.held : null,
            Owed: user.role === 'provider' ? user.pending : null,
          }}
        />
      </div>
      <div className="row">
        {rider && !user.deleted && <GrantCredits user={user} />}
        {user.role !== 'admin' && !user.deleted && (
          <Action
            label="Issue reset code"
            title={`Issue a reset code for ${user.displayName}?`}
            effect="Whoever has the code can take over the account, so be sure who is asking."
            noteLabel="How you confirmed who is asking"
            perform={({ note, send }) =>
              send(operatorApi.issueResetCode, { params: { id: user.id }, body: { note } }).then(
                setReset,
              )
            }
          />
        )}
        <p role="status">
          {reset && (
            <>
              <code>{reset.code}</code> works once, until {formatInstant(reset.expiresAt)}.
            </>
          )}
        </p>
      </div>
    </section>
  );
}

export function UserPage({ id }: { id: string }): ReactElement {
  const query = useRoute(operatorApi.user, { params: { id } });
  return (
    <Page title={query.data?.displayName ?? 'User'}>
      <Loaded query={query}>
        {(user) => (
          <>
            <AccountCard user={user} />
            {user.applied && <ProviderById id={id} />}
            <h2>Ledger</h2>
            <Ledger userId={id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
