import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { TEST_PORTS } from '../../dev/emulators/testEmulators.js';
import connectToEmulators from '../../dev/standIns/connectToEmulators.js';
import { callFunction } from '../../src/services/requests.js';
import randomId from '../../src/utils/randomId.js';
import { closeLater } from './opened.js';

// The client SDK as one member, or as nobody, with none of the app's stores.
const connectAs = async (member, ports = {}) => {
  const firebase = connectToEmulators({
    ports: { ...TEST_PORTS, ...ports },
    persistence: inMemoryPersistence,
    name: randomId(),
  });
  const close = closeLater(() => deleteApp(firebase.app));
  if (member) {
    await signInWithEmailAndPassword(firebase.auth, member.email, member.password);
  }
  return { ...firebase, close, call: (name, data) => callFunction(firebase.functions, name, data) };
};

export default connectAs;
