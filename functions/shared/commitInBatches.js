import inChunks from '../../domain/inChunks.js';

const BATCH_SIZE = 500;
const BATCHES_AT_ONCE = 4;

// Calls `write(batch, item)` for each item. Each batch is atomic; the whole is not.
const commitInBatches = async (db, items, write) => {
  for (const chunks of inChunks(inChunks(items, BATCH_SIZE), BATCHES_AT_ONCE)) {
    await Promise.all(chunks.map((chunk) => {
      const batch = db.batch();
      chunk.forEach((item) => write(batch, item));
      return batch.commit();
    }));
  }
};

export default commitInBatches;
