import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { createSession, type Session } from './lib/accounts/createSession';
import { SessionContext } from './lib/accounts/useSession';
import { runBackgroundJobs } from './lib/background/runBackgroundJobs';
import type { Services } from './lib/services/Services';
import { ServicesContext } from './lib/services/ServicesContext';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Mounts the router with `services`. `Overlay`, if given, is drawn above every route. */
export function registerApp(services: Services, Overlay?: ComponentType): Session {
  const session = createSession(services);
  services.backgroundScheduler.registerTask(() => runBackgroundJobs(session));
  void preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <ExpoRoot context={routeContext} />
          {Overlay && <Overlay />}
        </SessionContext>
      </ServicesContext>
    );
  }

  registerRootComponent(App);
  return session;
}
