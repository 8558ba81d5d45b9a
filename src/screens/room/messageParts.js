import { tokenize } from 'linkifyjs';

const WEB_ADDRESS = /^https?:\/\//i;
const BLANK_LINES = /\n\s*\n/g;
// These would let a link read as one address and open another.
const DIRECTION_OVERRIDES = /[\u202d\u202e]/g;

export const FOLDED_LINES = 8;
const FOLDED_LENGTH = 400;

export const tidy = (text) => text.replace(BLANK_LINES, '\n\n').replace(DIRECTION_OVERRIDES, '');

export const isLong = (text) => text.length > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES;

// The text in pieces. Only an address that was typed with http or https gets a `url`.
export const splitLinks = (text) => tokenize(text).map((token) => {
  const piece = token.toString();
  return { text: piece, url: token.isLink && WEB_ADDRESS.test(piece) ? piece : null };
});
