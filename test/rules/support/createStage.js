import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { remove, set, together } from './requests.js';
import { WORLD } from './world.js';

// The emulator lets this token past the rules. `withSecurityRulesDisabled` would connect anew for every case.
const SERVER_TOKEN = 'owner';
const OVERWRITTEN = Symbol('overwritten');

// Puts an empty project into the state that each case starts from, writing only the documents that differ.
const createStage = (projectId, { host, port }) => {
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  connectFirestoreEmulator(db, host, port, { mockUserToken: SERVER_TOKEN });
  let stored = {};

  return {
    arrange: async (given) => {
      const wanted = { ...WORLD, ...given };
      const writes = Object.keys({ ...stored, ...wanted })
        .filter((path) => stored[path] !== wanted[path])
        .map((path) => (wanted[path] ? set(path, wanted[path]) : remove(path)));
      if (writes.length > 0) {
        await together(...writes).send(db);
      }
      stored = wanted;
    },

    noteWritten: (paths) => paths.forEach((path) => {
      stored[path] = OVERWRITTEN;
    }),

    close: () => deleteApp(app),
  };
};

export default createStage;
