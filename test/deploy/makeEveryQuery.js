import { Timestamp } from 'firebase-admin/firestore';
import { LOCAL_HASH_KEY } from '../../dev/emulators/project.js';
import { parseQuery } from '../../domain/search.js';
import emailData from '../../functions/account/emailData.js';
import finishDeletion from '../../functions/account/finishDeletion.js';
import releaseInstallation from '../../functions/notifications/releaseInstallation.js';
import countMessages from '../../functions/rooms/countMessages.js';
import countReactions from '../../functions/rooms/countReactions.js';
import decideCase from '../../functions/safety/decideCase.js';
import fileReport from '../../functions/safety/fileReport.js';
import reverseDecision from '../../functions/safety/reverseDecision.js';
import createCatalogueReader from '../../scripts/catalogue/write/createCatalogueReader.js';
import createMemberServices from '../../src/services/createMemberServices.js';
import admin from '../support/admin.js';
import connectAs from '../support/connectAs.js';
import { readCase } from '../support/database.js';
import seed, { seedRoom } from '../support/seed.js';

const ignore = () => {};

const makeAppQueries = async (moderator, episodeId) => {
  const services = createMemberServices(await connectAs(moderator), moderator.uid);
  const { blocks, catalogue, moderation, notices, rooms, settings, tracker } = services;
  const message = { id: 'any', createdAt: 1 };
  await Promise.all([
    catalogue.readShowsById(['any']),
    catalogue.readPopular(1),
    catalogue.readCandidates(parseQuery('any title')),
  ]);
  const listeners = [
    blocks.watch(ignore),
    settings.watch(ignore),
    tracker.watchFollows(ignore),
    tracker.watchProgress(ignore),
    ...[true, false].map((unreadOnly) => notices.watch({ kind: 'reply', unreadOnly, most: 1 }, ignore)),
    rooms.watchBack({ episodeId, before: message, size: 1 }, ignore),
    rooms.watchForward({ episodeId, from: message, size: 1 }, ignore),
    rooms.watchById({ episodeId, messageIds: ['any'] }, ignore),
    rooms.watchReactions({ episodeId, userIds: ['any'], from: 0 }, ignore),
    moderation.watchQueue(1, ignore),
    moderation.watchReports({ caseId: 'any', most: 1 }, ignore),
    ...['any', null].map((standingId) => moderation.watchDecisions({ standingId, most: 1 }, ignore)),
  ];
  listeners.forEach((stop) => stop());
};

// Runs each job that queries, in this process. A query that is added and not reached from here fails the index test.
const makeEveryQuery = async () => {
  const { episode, episodeId, members: [author, reporter] } = await seedRoom(2);
  const [message] = await seed.messages(episode, [{ author, text: 'Indexed' }]);
  const moderator = await seed.member({ role: 'moderator' });
  const judge = { uid: moderator.uid, profile: moderator };
  await makeAppQueries(moderator, episodeId);

  await countMessages(`${episodeId}-empty`, Timestamp.now());
  await countReactions(episodeId, { messageId: message.id, emoji: '🔥' });
  await releaseInstallation('any');
  await createCatalogueReader({ db: admin.db, answerTo: (request) => request }).episodesOf('any');
  const report = { episodeId, messageId: message.id, reason: 'spam', note: null };
  await fileReport({ hashKey: LOCAL_HASH_KEY }, reporter.uid, report);
  const { id: caseId, decisionId } = await readCase(message);
  await decideCase(judge, { caseId, decisionId, hide: false, sanction: 'warn' });
  await reverseDecision(judge, { decisionId, part: 'sanction' });
  await emailData({ mailer: { send: ignore } }, { uid: author.uid, profile: author });
  await finishDeletion(author.uid, { alias: 'alias', droppedStandingId: 'any' });
};

export default makeEveryQuery;
