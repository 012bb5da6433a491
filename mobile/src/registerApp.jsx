import { registerRootComponent } from 'expo';
import { App } from './App.jsx';
import { createServices } from './services/createServices.js';
import { memoizeAsync } from './services/memoizeAsync.js';

/** Starts the app on the given `device` adapters and `backend` client. Entry points call it at module scope. */
export function registerApp({ device, backend }) {
  const loadServices = memoizeAsync(() => createServices({ device, backend }));
  device.backgroundSync.registerTask(async () => (await loadServices()).syncAllUsers());
  registerRootComponent(() => <App loadServices={loadServices} splashScreen={device.splashScreen} />);
}
