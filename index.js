import { APP_STORE_ID, CONTACT_EMAIL, FIREBASE_API_KEY, FIREBASE_PROJECT_ID, PLAY_STORE_ID } from '@env';
import App from './App.js';
import registerApp from './src/platform/registerApp.js';
import connectFirebase from './src/services/connectFirebase.js';

const config = { apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID };

registerApp(App, {
  requiredSettings: { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, CONTACT_EMAIL },
  connect: (persistence) => connectFirebase({ config, persistence }),
  listing: { contactEmail: CONTACT_EMAIL, appStoreId: APP_STORE_ID, playStoreId: PLAY_STORE_ID },
  // The operator's `{ getToken(), onMessage(handler) }` goes here. Without one, no device is registered.
  pushTransport: null,
});
