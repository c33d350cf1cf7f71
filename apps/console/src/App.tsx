import type { ReactElement } from 'react';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { signOut, useSession } from './api/auth.ts';
import { ActionLog } from './pages/ActionLog.tsx';
import { ItemPage } from './pages/ItemPage.tsx';
import { OrderPage } from './pages/OrderPage.tsx';
import { Orders } from './pages/Orders.tsx';
import { OverviewPage } from './pages/overview/OverviewPage.tsx';
import { PayoutBatchPage } from './pages/PayoutBatchPage.tsx';
import { PayoutBatches } from './pages/PayoutBatches.tsx';
import { Providers } from './pages/Providers.tsx';
import { ReportPage } from './pages/ReportPage.tsx';
import { Reports } from './pages/Reports.tsx';
import { Settings } from './pages/settings/Settings.tsx';
import { SignIn } from './pages/SignIn.tsx';
import { TermsPage } from './pages/TermsPage.tsx';
import { UserPage } from './pages/UserPage.tsx';
import { Users } from './pages/Users.tsx';

const SECTIONS = [
  { path: '/overview', label: 'Overview' },
  { path: '/providers', label: 'Providers' },
  { path: '/reports', label: 'Reports' },
  { path: '/orders', label: 'Orders' },
  { path: '/payouts', label: 'Payouts' },
  { path: '/users', label: 'Users' },
  { path: '/settings', label: 'Settings' },
  { path: '/log', label: 'Log' },
];

export function App(): ReactElement | null {
  const session = useSession();
  const [location] = useLocation();
  if (session === undefined) return null;
  if (!session) return <SignIn />;

  return (
    <>
      <header className="masthead">
        <span className="brand">
          Railside <small>Console</small>
        </span>
        <nav aria-label="Sections" className="segments">
          {SECTIONS.map(({ path, label }) => (
            <Link key={path} href={path} aria-current={location.startsWith(path) && 'page'}>
              {label}
            </Link>
          ))}
        </nav>
        <div className="row">
          <span className="quiet">{session.user.displayName}</span>
          <button onClick={() => void signOut(session)}>Sign out</button>
        </div>
      </header>
      <main>
        <Switch>
          <Route path="/overview" component={OverviewPage} />
          <Route path="/providers" component={Providers} />
          <Route path="/reports" component={Reports} />
          <Route path="/reports/:id">{({ id }) => <ReportPage key={id} id={id} />}</Route>
          <Route path="/orders" component={Orders} />
          <Route path="/orders/:id">{({ id }) => <OrderPage key={id} id={id} />}</Route>
          <Route path="/payouts" component={PayoutBatches} />
          <Route path="/payouts/:week">
            {({ week }) => <PayoutBatchPage key={week} week={week} />}
          </Route>
          <Route path="/users" component={Users} />
          <Route path="/users/:id">{({ id }) => <UserPage key={id} id={id} />}</Route>
          <Route path="/critiques/:id">
            {({ id }) => <ItemPage key={id} kind="critique" id={id} />}
          </Route>
          <Route path="/lessons/:id">
            {({ id }) => <ItemPage key={id} kind="lesson" id={id} />}
          </Route>
          <Route path="/settings/:part?" component={Settings} />
          <Route path="/terms/:version">
            {({ version }) => <TermsPage key={version} version={Number(version)} />}
          </Route>
          <Route path="/log" component={ActionLog} />
          <Redirect to="/overview" replace />
        </Switch>
      </main>
    </>
  );
}
