import { HOUR, MINUTE } from '../../domain/durations.js';
import { episodeCode, episodesUpTo } from '../../domain/episodes.js';
import { EMOJI } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { LOCAL_HASH_KEY } from '../emulators/project.js';
import createSeeder from './createSeeder.js';
import { LOGINS, PASSWORD } from './logins.js';
import SAMPLE_SHOWS from './sampleShows.js';
import { CONVERSATIONS, OPENERS, PLACES, REGULARS } from './sampleTalk.js';

const countEmoji = (reactions = '') => Object.fromEntries(
  EMOJI.map((emoji) => [emoji, reactions.split(emoji).length - 1]).filter(([, count]) => count > 0),
);

const episodeIn = (show, code) => show.episodes.find((episode) => episodeCode(episode) === code);

// Triggers are off while this runs, so it writes the counts that they would. Reports go through the real intake.
const seedRoom = async ({ db, seed, people }, show, code, lines) => {
  // Loaded late, because the Functions' code finds the emulators through what `connectAdmin` puts in the environment.
  const { default: fileReport } = await import('../../functions/safety/fileReport.js');
  const episode = episodeIn(show, code);
  const regulars = REGULARS.map((handle) => people[handle]);
  const idOf = (position) => `${episode.id}-line-${position}`;
  const messages = await seed.messages(episode, lines.map(([handle, text, extras = {}], position) => ({
    id: idOf(position),
    author: people[handle],
    text,
    authorAhead: extras.ahead ?? false,
    replyToId: 'to' in extras ? idOf(extras.to) : null,
    reactionCounts: countEmoji(extras.reactions),
    createdAt: new Date(Date.now() - (lines.length - position) * 3 * MINUTE),
  })));

  const stats = { messageCount: lines.length, lastMessageAt: messages.at(-1).createdAt };
  await db.doc(paths.roomStats(episode.id)).set(stats);
  await seed.reactions(messages.flatMap((message) => Object.entries(message.reactionCounts).flatMap(
    ([emoji, count]) => regulars.slice(0, count).map((member) => ({ member, message, emoji })),
  )));
  for (const [position, [handle, , { reports: [reason, count] = [null, 0] } = {}]] of lines.entries()) {
    for (const reporter of regulars.filter((member) => member.handle !== handle).slice(0, count)) {
      await seed.marks(reporter, show, [episode]);
      const report = { episodeId: episode.id, messageId: idOf(position), reason, note: null };
      await fileReport({ hashKey: LOCAL_HASH_KEY }, reporter.uid, report);
    }
  }
};

const seedEverything = async (admin) => {
  const seed = createSeeder(admin);
  const shows = await Promise.all(SAMPLE_SHOWS.map(seed.show));
  const members = await Promise.all([
    ...LOGINS.map(({ about, ...login }) => seed.member({ ...login, password: PASSWORD })),
    ...REGULARS.map((handle) => seed.member({ handle })),
  ]);
  const people = Object.fromEntries(members.map((member) => [member.handle, member]));
  const showCalled = (title) => shows.find((show) => show.title === title);

  for (const [handle, places] of Object.entries(PLACES)) {
    for (const [age, [title, code]] of Object.entries(places).entries()) {
      const show = showCalled(title);
      const watched = code ? episodesUpTo(show.episodes, episodeIn(show, code)) : [];
      await seed.marks(people[handle], show, watched, new Date(Date.now() - (age + 1) * HOUR));
    }
  }
  const written = CONVERSATIONS.map(([title, code, lines]) => [showCalled(title), code, lines]);
  const unopened = shows.filter((show) => !written.some(([other, code]) => other === show && code === 'S1E1'));
  for (const room of [...written, ...unopened.map((show) => [show, 'S1E1', OPENERS])]) {
    await seedRoom({ db: admin.db, seed, people }, ...room);
  }
};

// Does nothing where the samples are already there.
const seedSamples = async (admin) => {
  if (!(await admin.db.doc(paths.handle(LOGINS[0].handle)).get()).exists) {
    await admin.switchTriggers(false);
    await seedEverything(admin);
    await admin.switchTriggers(true);
  }
};

export default seedSamples;
