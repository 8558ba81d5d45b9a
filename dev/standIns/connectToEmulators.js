import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectWriterEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import connectFirebase from '../../src/services/connectFirebase.js';
import { HOST, PROJECT_ID } from '../emulators/project.js';

const connectToEmulators = ({ ports, persistence, host = HOST, name }) => {
  const firebase = connectFirebase({ config: { projectId: PROJECT_ID, apiKey: 'emulators' }, persistence, name });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectWriterEmulator(firebase.writer, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return { ...firebase, functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${firebase.functions.region}` };
};

export default connectToEmulators;
