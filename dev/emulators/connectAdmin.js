import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DELIVERY_PROJECT_ID, HOST, PROJECT_ID } from './project.js';

// The Admin SDK on the emulators. It reads their addresses from the environment, as do the commands started from here.
const connectAdmin = (ports) => {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId: PROJECT_ID }, 'emulators');
  const deliveryApp = initializeApp({ projectId: DELIVERY_PROJECT_ID }, 'emulator-deliveries');

  return {
    auth: getAuth(app),
    db: getFirestore(app),
    deliveries: getFirestore(deliveryApp),

    // Off is for bulk writes, where the emulator would spend minutes on a trigger per document.
    switchTriggers: (on) => (
      fetch(`http://${HOST}:${ports.hub}/functions/${on ? 'enable' : 'disable'}BackgroundTriggers`, { method: 'PUT' })
    ),
  };
};

export default connectAdmin;
