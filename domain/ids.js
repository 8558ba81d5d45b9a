import { z } from 'zod';

// Ids hold no underscore, so a document id made by joining them has one reading.
const ID_PATTERN = /^[A-Za-z0-9-]{1,128}$/;

export const idSchema = z.string().regex(ID_PATTERN, 'Expected an id of up to 128 letters, digits and hyphens.');

export const joinIds = (...ids) => ids.join('_');
