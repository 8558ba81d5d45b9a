export const MAX_MESSAGE_LENGTH = 1000;
export const POSTS_PER_MINUTE = 10;
export const REACTIONS_PER_MINUTE = 30;
export const ERASED_TEXT_DAYS = 7;

export const ERASED = { text: '', erased: true };

export const EMOJI_NAMES = { '❤️': 'love', '😂': 'laugh', '😮': 'wow', '😢': 'sad', '😡': 'angry', '🔥': 'fire' };
export const EMOJI = Object.keys(EMOJI_NAMES);

const LINE_BREAKS = /\r\n?/g;
// Half of a surrogate pair cannot be stored, so it goes with the control characters.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const VISIBLE = /[^\s\p{Z}\p{Cf}\p{Cc}\u3164]/u;

// Text as it is stored: trimmed, and empty if none of it can be seen. The rules hold posts to the same test.
export const cleanText = (typed) => {
  const text = typed.replace(LINE_BREAKS, '\n').replace(UNPRINTABLE, '').trim();
  return VISIBLE.test(text) ? text : '';
};

export const isPostable = (text) => text.length > 0 && text.length <= MAX_MESSAGE_LENGTH;

export const hasText = ({ hidden, erased }) => !hidden && !erased;
