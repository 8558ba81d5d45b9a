import countOf from '../../../domain/countOf.js';
import { Fault } from '../faults.js';
import { MAX_EPISODES_PER_RUN } from '../limits.js';

// Readers call this as soon as they can count, before they spend time on checking episodes.
const refuseLongFile = (file, episodeCount) => {
  if (episodeCount > MAX_EPISODES_PER_RUN) {
    throw new Fault(file, `The file is over the limit of ${countOf(MAX_EPISODES_PER_RUN, 'episode')} a run.`);
  }
};

export default refuseLongFile;
