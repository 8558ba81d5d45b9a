import { randomUUID } from 'node:crypto';
import { joinGuidePages } from '../../../domain/episodes.js';
import paths from '../../../domain/paths.js';
import openDatabase from '../../../scripts/operator/openDatabase.js';
import { closeLater } from '../../support/opened.js';
// Points this process, and the commands that it starts, at the test emulators.
import '../../support/admin.js';

const COLLECTIONS = ['shows', 'guide', 'episodes', 'unfinishedImports'];

// A project of its own in the emulator, so that a test can look at all that an import wrote.
const emptyProject = async () => {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const database = await openDatabase({ projectId, timeoutSeconds: 60 });
  const { db } = database;
  closeLater(() => db.terminate());

  const everyDocument = async (describe) => {
    const snapshots = await Promise.all(COLLECTIONS.map((name) => db.collectionGroup(name).get()));
    return Object.fromEntries(snapshots.flatMap(({ docs }) => docs).map((doc) => [doc.ref.path, describe(doc)]));
  };

  return {
    projectId,
    database,
    contents: () => everyDocument((doc) => doc.data()),
    updateTimes: () => everyDocument((doc) => doc.updateTime.valueOf()),
    guideOf: async (showId) => {
      const { docs } = await db.collection(paths.guide(showId)).get();
      return joinGuidePages(docs.map((page) => ({ id: page.id, ...page.data() })));
    },
  };
};

export default emptyProject;
