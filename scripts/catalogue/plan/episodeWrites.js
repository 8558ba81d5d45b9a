import mapBy from '../../../domain/mapBy.js';
import { guideEntry, isStoredAs } from './guide.js';

// What takes a show's episode documents to its plan. One that a killed run wrote, and that no guide ever listed, is
// retired like any other that has vanished.
const episodeWrites = (plan, documents) => {
  const [planned, existing] = [mapBy(plan.episodes, 'id'), mapBy(documents, 'id')];
  const leftovers = documents.filter(({ id }) => !planned.has(id)).map((left) => guideEntry(left, { retired: true }));
  return [...plan.episodes, ...leftovers]
    .filter((entry) => !isStoredAs(entry, existing.get(entry.id)))
    .map((entry) => ({ entry, isNew: !existing.has(entry.id) }));
};

export default episodeWrites;
