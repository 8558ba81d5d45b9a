import { DAY } from '../../domain/durations.js';
import { ERASED_TEXT_DAYS } from '../../domain/messages.js';
import paths from '../../domain/paths.js';
import { db } from '../shared/admin.js';

// Otherwise an author could post abuse and erase it before anyone could report it.
const keepErasedText = async ({ episodeId, messageId }, { before, after }) => {
  if (after.get('erased') && before.get('text')) {
    await db.doc(paths.erasedText(episodeId, messageId)).set({
      text: before.get('text'),
      expiresAt: new Date(after.updateTime.toMillis() + ERASED_TEXT_DAYS * DAY),
    });
  }
};

export default keepErasedText;
