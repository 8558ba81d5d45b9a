import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

// Makes the `firebase` that an entry hands to the app.
const connectFirebase = ({ config, persistence, name = 'seenroom' }) => {
  const app = initializeApp(config, { name, automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence });
  // The default collector would keep a closed room's messages in memory.
  const db = initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  const functions = getFunctions(app);
  const functionsUrl = `https://${functions.region}-${config.projectId}.cloudfunctions.net`;
  return { app, auth, db, functions, functionsUrl };
};

export default connectFirebase;
