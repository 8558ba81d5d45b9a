export const PROJECT_ID = 'demo-seenroom';
export const HOST = '127.0.0.1';

// Local mail and pushes land in a project of their own, so the app's database holds only what production's would.
export const DELIVERY_PROJECT_ID = 'demo-seenroom-delivery';
export const MAILBOX = 'mailbox';
export const PUSHES = 'pushes';

export const LOCAL_HASH_KEY = { secrets: [], value: () => 'a key for the emulators only' };

const BASE_PORTS = {
  preview: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4401,
  eventarc: 4402,
  tasks: 4403,
  firestoreWebsocket: 4404,
};

// Shifting every port by one offset lets the tests run beside `npm run dev`.
export const portsAt = (offset) => Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
);
