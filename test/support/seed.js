import createSeeder from '../../dev/seed/createSeeder.js';
import admin from './admin.js';

const seed = createSeeder(admin);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

// A new show, and new members who have each watched it up to `episode`.
export const seedRoom = async (memberCount, { watched = 1, ...showFields } = {}) => {
  const [show, ...members] = await Promise.all([seed.show(showFields), ...times(memberCount, () => seed.member())]);
  await Promise.all(members.map((member) => seed.marks(member, show, show.episodes.slice(0, watched))));
  const episode = show.episodes[watched - 1];
  return { show, episode, showId: show.id, episodeId: episode.id, members };
};

// "Message 0", "Message 1" and so on, by one author.
export const seedChatter = (episode, author, count, first = 0) => (
  seed.messages(episode, times(count, (index) => ({ author, text: `Message ${first + index}` })))
);

export default seed;
