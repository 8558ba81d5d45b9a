import { joinGuidePages } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { db } from './admin.js';

const MOST_KEPT = 20;

// A long show's guide is slow to fetch, and every post needs it, so an instance keeps the latest by their revision.
const kept = new Map();

const readGuide = async (showId) => {
  const [show] = await db.getAll(db.doc(paths.show(showId)), { fieldMask: ['revision'] });
  const key = `${showId}/${show.get('revision')}`;
  if (kept.has(key)) {
    return kept.get(key);
  }
  const pages = await db.collection(paths.guide(showId)).get();
  const episodes = joinGuidePages(pages.docs.map((page) => ({ id: page.id, episodes: page.get('episodes') })));
  kept.set(key, episodes);
  [...kept.keys()].slice(0, -MOST_KEPT).forEach((oldest) => kept.delete(oldest));
  return episodes;
};

export default readGuide;
