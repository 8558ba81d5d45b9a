import { writeIfUnchanged } from '../shared/conflicts.js';

// Triggers run at least once and in any order, so figures are counted afresh and never incremented.
// `correct(snapshot)` resolves to the fields that are wrong, or to null. Passes go on until one finds nothing,
// which also merges a burst of triggers into a few writes.
const recount = async (ref, correct) => {
  for (;;) {
    const stored = await ref.get();
    const corrections = await correct(stored);
    if (!corrections) {
      return;
    }
    await writeIfUnchanged(stored, corrections);
  }
};

export const countOfQuery = async (query) => (await query.count().get()).data().count;

export default recount;
