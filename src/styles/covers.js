import seededShare from '../utils/seededShare.js';

const SMALL_WORDS = new Set(['the', 'a', 'an', 'of', 'and', 'in']);

const initialsOf = (title) => {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [title];
  const telling = words.filter((word) => !SMALL_WORDS.has(word.toLowerCase()));
  return (telling.length > 0 ? telling : words).slice(0, 2).map(([first]) => first).join('').toUpperCase();
};

// The app loads no remote image, so a show's cover is drawn from its id and title.
const coverOf = ({ id, title }) => {
  const hue = Math.floor(seededShare(id) * 360);
  return { from: `hsl(${hue}, 46%, 37%)`, to: `hsl(${(hue + 40) % 360}, 52%, 16%)`, initials: initialsOf(title) };
};

export default coverOf;
