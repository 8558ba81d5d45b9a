import paths from '../../domain/paths.js';
import connectAs from './connectAs.js';
import { read, readCase } from './database.js';
import seed, { seedRoom } from './seed.js';

// A room with one author's message in it, and other members who can report it.
const reportedRoom = async (reporterCount = 1) => {
  const { members: [author, ...others], ...room } = await seedRoom(reporterCount + 1);
  const reporters = await Promise.all(others.map(async (member) => ({ ...member, ...await connectAs(member) })));
  const post = async (text = 'Objectionable') => (await seed.messages(room.episode, [{ author, text }]))[0];
  const message = await post();

  const report = (reporter, { on = message, ...fields } = {}) => (
    reporter.call('safety-fileReport', { episodeId: on.episodeId, messageId: on.id, reason: 'spam', ...fields })
  );

  return {
    ...room,
    author,
    reporters,
    message,
    post,
    report,
    standingIn: ({ standingId }) => read(paths.standing(standingId)),

    openCase: async (on = message, reason = 'spam') => {
      await Promise.all(reporters.map((reporter) => report(reporter, { on, reason })));
      return readCase(on);
    },
  };
};

export const connectModerator = async () => {
  const member = await seed.member({ role: 'moderator' });
  const { call } = await connectAs(member);
  return {
    ...member,
    decide: ({ id, decisionId }, verdict) => (
      call('safety-decideCase', { caseId: id, decisionId, hide: false, sanction: 'none', ...verdict })
    ),
    reverse: ({ decisionId }, part) => call('safety-reverseDecision', { decisionId, part }),
  };
};

export default reportedRoom;
