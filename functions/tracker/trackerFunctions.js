import { z } from 'zod';
import { idSchema } from '../../domain/ids.js';
import { signedInCallable } from '../shared/callable.js';
import { markThrough, undoBatch } from './markBatches.js';

const BATCH = z.strictObject({ showId: idSchema, requestId: idSchema });

// Both check membership themselves, inside their transaction.
const trackerFunctions = () => ({
  markThrough: signedInCallable(
    { schema: BATCH.extend({ episodeId: idSchema }), memory: '512MiB' },
    (batch, { uid }) => markThrough(uid, batch),
  ),
  undoBatch: signedInCallable({ schema: BATCH, memory: '512MiB' }, (batch, { uid }) => undoBatch(uid, batch)),
});

export default trackerFunctions;
