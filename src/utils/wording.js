import { DELETED_AUTHOR } from '../../domain/account.js';
import countOf from '../../domain/countOf.js';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

// One label for a screen reader to say for a whole row.
export const spoken = (...parts) => parts.filter(Boolean).join(', ');

export const showFacts = ({ year, seasonCount }) => dotted(year, countOf(seasonCount, 'season'));

export const authorName = ({ authorHandle }) => authorHandle ?? DELETED_AUTHOR;
