import { logger } from 'firebase-functions/logger';
import { episodeCode } from '../../domain/episodes.js';
import { joinIds } from '../../domain/ids.js';
import paths from '../../domain/paths.js';
import { DEFAULT_SETTINGS, wantsPush } from '../../domain/settings.js';
import { ownedBy } from '../account/accountQueries.js';
import { db } from '../shared/admin.js';
import { wins } from '../shared/conflicts.js';
import newNotice from './newNotice.js';

// A push names the room by its code alone: the text, and even the episode's title, could spoil a lock screen.
const preparePushes = async (noticeId, reply) => {
  const [stored, show, episode] = await db.getAll(
    db.doc(paths.settings(reply.userId)),
    db.doc(paths.show(reply.showId)),
    db.doc(paths.episode(reply.episodeId)),
  );
  const settings = { ...DEFAULT_SETTINGS, ...stored.data(), pauseUntil: stored.get('pauseUntil')?.toMillis() ?? null };
  if (!wantsPush(settings, reply, Date.now())) {
    return [];
  }
  const body = `Someone replied to you in ${show.get('title')} ${episodeCode(episode.data())}.`;
  const devices = await ownedBy('devices', reply.userId).get();
  return devices.docs.map((device) => ({
    token: device.get('pushToken'),
    platform: device.get('platform'),
    message: { id: noticeId, title: 'New reply', body, ...reply },
  }));
};

const announceReply = async ({ pushSender }, message) => {
  const { episodeId, authorId, replyToId } = message.data();
  const userId = replyToId && (await db.doc(paths.message(episodeId, replyToId)).get()).get('authorId');
  if (!userId || userId === authorId) {
    return;
  }
  const [profile, mark, block] = await db.getAll(
    db.doc(paths.user(userId)),
    db.doc(paths.mark(userId, episodeId)),
    db.doc(paths.block(userId, authorId)),
  );
  if (!profile.exists || !mark.exists || block.exists) {
    return;
  }

  const noticeId = joinIds(episodeId, message.id);
  const reply = { userId, showId: mark.get('showId'), episodeId, messageId: message.id };
  const pushes = pushSender ? await preparePushes(noticeId, reply) : [];
  // Of all the runs for one reply, only the one that creates the notice sends.
  const notice = db.doc(paths.notice(noticeId));
  if (!await wins(notice.create(newNotice('reply', reply)))) {
    return;
  }
  // An account deleted in the meantime may have had its notices removed before this one was made.
  if (!(await profile.ref.get()).exists) {
    await notice.delete();
    return;
  }
  const results = await Promise.allSettled(pushes.map(async (push) => pushSender.send(push)));
  results
    .filter(({ status }) => status === 'rejected')
    .forEach(({ reason }) => logger.warn('A device could not be reached.', { code: reason?.code }));
};

export default announceReply;
