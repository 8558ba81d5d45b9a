import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { HOST } from '../../../dev/emulators/project.js';
import { TEST_PORTS } from '../../../dev/emulators/testEmulators.js';
import createStage from './createStage.js';
import { ALLOWED, outcomeOf, REFUSED } from './outcomes.js';
import { EVERYONE } from './people.js';

const EMULATOR = { host: HOST, port: TEST_PORTS.firestore };

// A project of its own on the test emulator, so no trigger fires and no other suite sees its rules or data.
const openProject = async (projectId, rules) => {
  // The SDK would log every refusal.
  setLogLevel('silent');

  const load = (source) => initializeTestEnvironment({ projectId, firestore: { ...EMULATOR, rules: source } });
  const environment = await load(rules);
  await environment.clearFirestore();
  const stage = createStage(projectId, EMULATOR);
  const connect = ({ uid, claims }) => (
    uid ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext()
  );
  const connections = new Map(EVERYONE.map((person) => [person, connect(person).firestore()]));

  return {
    // Rejects if the rules do not compile.
    replaceRules: async (source) => (await load(source)).cleanup(),

    // Resolves to the outcome that the rules give a case.
    attempt: async ({ request, as, given, after }) => {
      const db = connections.get(as);
      await stage.arrange({ ...(typeof given === 'function' ? given() : given), ...as.given });
      for (const [index, step] of [...after, request].entries()) {
        if (await outcomeOf(step, db) === REFUSED) {
          return index === after.length ? REFUSED : `refused early, at request ${index + 1}`;
        }
        stage.noteWritten(step.writes);
      }
      return ALLOWED;
    },

    close: () => Promise.all([stage.close(), environment.cleanup()]),
  };
};

export default openProject;
