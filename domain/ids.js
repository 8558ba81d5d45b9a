import { z } from 'zod';

// Ids hold no underscore, so a document id made by joining them has one reading.
const ID_PATTERN = /^[A-Za-z0-9-]{1,128}$/;

export const idSchema = z.string().regex(ID_PATTERN, 'Expected an id of up to 128 letters, digits and hyphens.');

export const joinIds = (...ids) => ids.join('_');

// The most values that Firestore takes in one `in` filter.
export const IDS_PER_QUERY = 30;

// A room is named with its show, so that the phone can find its episode in the saved guide.
export const roomKey = ({ showId, episodeId }) => joinIds(showId, episodeId);

export const roomOfKey = (key) => {
  const [showId, episodeId] = key.split('_');
  return { showId, episodeId };
};
