import { joinGuidePages } from '../../../domain/episodes.js';
import inChunks from '../../../domain/inChunks.js';
import paths from '../../../domain/paths.js';

// Has a document for each show whose episodes may be ahead of its guide.
export const UNFINISHED_IMPORTS = 'unfinishedImports';

const LOOKUP_SIZE = 1000;

const toRecord = (snapshot) => ({ ...snapshot.data(), id: snapshot.id, updateTime: snapshot.updateTime });

const createCatalogueReader = ({ db, answerTo }) => {
  const list = async (query) => (await answerTo(query.get())).docs.map(toRecord);

  const lookUp = async (documentPaths, fieldMask) => {
    const found = [];
    for (const chunk of inChunks(documentPaths, LOOKUP_SIZE)) {
      const snapshots = await answerTo(db.getAll(...chunk.map((path) => db.doc(path)), { fieldMask }));
      found.push(...snapshots.filter(({ exists }) => exists).map(toRecord));
    }
    return found;
  };

  return {
    shows: (ids) => lookUp(ids.map(paths.show), ['title', 'year', 'network', 'revision']),
    guideOf: async (showId) => joinGuidePages(await list(db.collection(paths.guide(showId)))),
    episodesOf: (showId) => list(db.collection('episodes').where('showId', '==', showId)),
    ownersOf: (episodeIds) => lookUp(episodeIds.map(paths.episode), ['showId']),
    unfinishedImports: () => list(db.collection(UNFINISHED_IMPORTS)),
  };
};

export default createCatalogueReader;
