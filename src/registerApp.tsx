import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from './App';
import { createApplication } from './createApplication';
import type { AppServices } from './services/AppServices';

/** Starts the application at once, since a background trigger never mounts the root component. */
export function registerApp(services: AppServices): void {
  const application = createApplication(services);

  function Root(): ReactElement {
    return <App application={application} initialMetrics={initialWindowMetrics} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
