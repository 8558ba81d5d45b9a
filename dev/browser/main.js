import { browserSessionPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import App from '../../App.js';
import relayPushes from '../../src/stores/notifications/relayPushes.js';
import { portsAt } from '../emulators/project.js';
import connectToEmulators from '../standIns/connectToEmulators.js';
import createBrowserPlatform from './createBrowserPlatform.js';
import DevPanel from './DevPanel.js';
import SystemLayer from './SystemLayer.js';

// An address such as `?firestore=8081` sends the app through another port, which is how tests put a proxy in between.
const ports = portsAt(import.meta.env.PORT_OFFSET);
const appPorts = { ...ports, ...Object.fromEntries(new URLSearchParams(location.search)) };

const platform = createBrowserPlatform(ports);
const firebase = connectToEmulators({ ports: appPorts, persistence: browserSessionPersistence });

relayPushes(platform);
createRoot(document.getElementById('app')).render(<App firebase={firebase} platform={platform} />);
createRoot(document.getElementById('panel')).render(
  <>
    <DevPanel ports={ports} platform={platform} />
    <SystemLayer platform={platform} />
  </>,
);
