import { z } from 'zod';
import { idSchema } from '../../domain/ids.js';
import { memberCallable } from '../shared/callable.js';
import { markThrough, undoBatch } from './markBatches.js';

const BATCH = z.strictObject({ showId: idSchema, requestId: idSchema });

const trackerFunctions = () => ({
  markThrough: memberCallable(
    { schema: BATCH.extend({ episodeId: idSchema }), memory: '512MiB' },
    (batch, { uid }) => markThrough(uid, batch),
  ),
  undoBatch: memberCallable({ schema: BATCH, memory: '512MiB' }, (batch, { uid }) => undoBatch(uid, batch)),
});

export default trackerFunctions;
