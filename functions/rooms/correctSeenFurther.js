import { hasSeenFurther } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { db } from '../shared/admin.js';
import readGuide from '../shared/readGuide.js';

// The rules cannot compare episodes, so the author's phone makes the claim and this checks it.
const correctSeenFurther = async (message) => {
  const { episodeId, authorId, authorAhead, createdAt } = message.data();
  const showId = (await db.doc(paths.episode(episodeId)).get()).get('showId');
  const [episodes, progress] = await Promise.all([readGuide(showId), db.doc(paths.progress(authorId, showId)).get()]);
  const ahead = hasSeenFurther(episodes, new Set(progress.get('watchedIds')), episodeId);

  // An unmark made after the post does not make its author unsee anything, so it never takes the tag away.
  const unchangedSince = progress.get('updatedAt') <= createdAt;
  if (ahead !== authorAhead && (ahead || unchangedSince)) {
    await message.ref.update({ authorAhead: ahead });
  }
};

export default correctSeenFurther;
