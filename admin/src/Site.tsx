import { Redirect, Route, Switch } from 'wouter';
import { Shell } from './Shell';
import { SignInPage } from './SignInPage';
import { DeskPage } from './desk/DeskPage';
import { MatchPage } from './desk/MatchPage';
import { NewFixturePage } from './desk/NewFixturePage';
import { InboxPage, PrimeListPage } from './editors/EditorsPage';
import { PrimeMatchPage } from './editors/PrimeMatchPage';
import { session } from './state/session';
import { useStore } from './state/store';

export function Site() {
  if (!useStore(session).token) return <SignInPage />;
  return (
    <Shell>
      <Switch>
        <Route path="/desk/new" component={NewFixturePage} />
        <Route path="/desk/match/:id/:view?">{({ id, view }) => <MatchPage key={id} id={id} view={view} />}</Route>
        <Route path="/desk/:stage?">{({ stage }) => <DeskPage stage={stage} />}</Route>
        <Route path="/editors/prime/match/:id/pick/:teamId">
          {({ id, teamId }) => <PrimeMatchPage key={id} id={id} view="pick" teamId={teamId} />}
        </Route>
        <Route path="/editors/prime/match/:id/:view?">
          {({ id, view }) => <PrimeMatchPage key={id} id={id} view={view} />}
        </Route>
        <Route path="/editors/prime/:stage?">{({ stage }) => <PrimeListPage stage={stage} />}</Route>
        <Route path="/editors/inbox/:status?">{({ status }) => <InboxPage status={status} />}</Route>
        <Redirect to="/desk" replace />
      </Switch>
    </Shell>
  );
}
