import { joinGuidePages } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { db } from './admin.js';

const readGuide = async (showId) => {
  const pages = await db.collection(paths.guide(showId)).get();
  return joinGuidePages(pages.docs.map((page) => ({ id: page.id, episodes: page.get('episodes') })));
};

export default readGuide;
