import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { NotPermittedMessage } from '../components/StateMessage';
import { hasAccess } from '../features/access';
import { appModules, type AccessRule, type AppModule } from '../modules';
import { useUser } from '../store/session-store';

export function getScreenAccess(routeName: string, screenAccess: AccessRule = {}): AccessRule {
  return (
    Object.values<AppModule>(appModules).find((module) => module.route === routeName) ??
    screenAccess
  );
}

/** A deep link can reach any screen, so each one checks its rule before it mounts. */
export function AccessGuard({ access, children }: { access: AccessRule; children: ReactElement }) {
  if (hasAccess(useUser(), access)) return children;
  return (
    <Screen>
      <NotPermittedMessage />
    </Screen>
  );
}
