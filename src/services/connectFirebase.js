import { initializeApp, setLogLevel } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

// Makes the `firebase` that an entry hands to the app. `db` reads and listens, and `writer` commits.
const connectFirebase = ({ config, persistence, name = 'seenroom' }) => {
  // The SDK's warnings quote a failed request in full, which would put what a viewer wrote in the phone's log.
  setLogLevel('silent');
  const app = initializeApp(config, { name, automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence });
  // The default collector would keep a closed room's messages in memory.
  const db = initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  const functions = getFunctions(app);
  const functionsUrl = `https://${functions.region}-${config.projectId}.cloudfunctions.net`;
  return { app, auth, db, writer: getLiteFirestore(app), functions, functionsUrl };
};

export default connectFirebase;
