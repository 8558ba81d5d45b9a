import { Timestamp } from 'firebase-admin/firestore';
import { DAY } from '../../domain/durations.js';
import { episodeCode } from '../../domain/episodes.js';
import paths from '../../domain/paths.js';
import { auth, db } from '../shared/admin.js';
import { refusal } from '../shared/callable.js';
import { spend } from '../shared/rateLimit.js';
import readGuide from '../shared/readGuide.js';
import sendMail from '../shared/sendMail.js';
import { ownedBy, postsBy } from './accountQueries.js';

export const EXPORT_LIMIT = 'exports';

// With its encoding, this still fits the 25 MB that mail servers commonly take.
const MAX_MEGABYTES = 15;

const readableTimes = (_, value) => (value instanceof Timestamp ? value.toDate().toISOString() : value);

const readNames = async (showIds) => {
  const shows = await Promise.all([...new Set(showIds)].map(
    (showId) => Promise.all([db.doc(paths.show(showId)).get(), readGuide(showId)]),
  ));
  return {
    shows: new Map(shows.map(([show]) => [show.id, show.get('title')])),
    episodes: new Map(shows.flatMap(([show, episodes]) => episodes.map(
      (episode) => [episode.id, { show: show.get('title'), episode: episodeCode(episode) }],
    ))),
  };
};

const collectData = async (uid) => {
  const [follows, marks, posts] = await Promise.all([
    ownedBy('follows', uid).select('showId', 'createdAt'),
    ownedBy('watchMarks', uid).select('showId', 'episodeId', 'watchedAt'),
    postsBy(uid).select('episodeId', 'text', 'createdAt', 'hidden', 'erased'),
  ].map(async (query) => (await query.get()).docs.map((snapshot) => snapshot.data())));
  const names = await readNames([...follows, ...marks].map(({ showId }) => showId));
  const named = (item) => ({ ...names.episodes.get(item.episodeId), ...item });

  return {
    follows: follows.map((follow) => ({ show: names.shows.get(follow.showId), ...follow })),
    marks: marks.map(named),
    posts: posts.map(named),
  };
};

const emailData = async ({ mailer }, { uid, profile: { handle, birthDate, createdAt } }) => {
  const { email, emailVerified } = await auth.getUser(uid);
  if (!emailVerified) {
    throw refusal('failed-precondition', 'Confirm your e-mail address first.', 'unverified');
  }
  const refund = await spend(
    [{ name: EXPORT_LIMIT, subject: uid, most: 1, per: DAY }],
    'Your data was already sent in the last 24 hours.',
  );
  const data = { profile: { handle, email, birthDate, createdAt }, ...await collectData(uid) };
  const content = JSON.stringify(data, readableTimes, 2);
  if (Buffer.byteLength(content) > MAX_MEGABYTES * 2 ** 20) {
    throw refusal('out-of-range', `Your data is over ${MAX_MEGABYTES} MB, too much for an e-mail. Contact us for it.`);
  }
  await sendMail(mailer, {
    to: email,
    subject: 'Your Seenroom data',
    text: 'Attached are the shows you follow, the episodes you marked and the messages you posted, as you asked.',
    attachments: [{ filename: 'seenroom.json', contentType: 'application/json', content }],
  }, refund);
};

export default emailData;
