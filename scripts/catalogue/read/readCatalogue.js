import path from 'node:path';
import countOf from '../../../domain/countOf.js';
import { CommandError } from '../../operator/errors.js';
import episodeCountOf from '../episodeCountOf.js';
import { caughtFaults, Fault } from '../faults.js';
import { MAX_EPISODES_PER_RUN } from '../limits.js';
import checkShows from './checkShows.js';
import filesIn from './filesIn.js';
import readSpreadsheet from './readSpreadsheet.js';
import readTvmaze from './readTvmaze.js';

const READERS = {
  '.json': readTvmaze,
  '.jsonl': readTvmaze,
  '.ndjson': readTvmaze,
  '.csv': readSpreadsheet,
  '.tsv': readSpreadsheet,
};
const ENDINGS = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(Object.keys(READERS));

const readerOf = (file) => READERS[path.extname(file).toLowerCase()];

const orFaults = (read) => {
  try {
    return read();
  } catch (error) {
    return [{ faults: caughtFaults(error) }];
  }
};

// Returns `{ shows, faulty }`. A show is `{ id, title, year, network, rank, place, episodes }`, and an episode is
// `{ id, season, number, title, airDate, place }`. A faulty entry has `faults`, and a `title` if it got that far.
const readCatalogue = (names, { from, dateOrder }) => {
  const { filesBelow, isFolder, textOf } = filesIn(from);
  let episodeCount = 0;

  const readFile = (file) => {
    const read = readerOf(file);
    if (!read) {
      throw new Fault(file, `The import reads only files that end in ${ENDINGS}.`);
    }
    const shows = read(textOf(file), { file, dateOrder });
    if (shows.length === 0) {
      throw new Fault(file, 'The file holds no shows.');
    }
    episodeCount += episodeCountOf(shows);
    if (episodeCount > MAX_EPISODES_PER_RUN) {
      const limit = countOf(MAX_EPISODES_PER_RUN, 'episode');
      throw new CommandError(`${file} takes this run over the limit of ${limit}: import fewer files at a time.`);
    }
    return shows;
  };

  const readFolder = (folder) => {
    const files = filesBelow(folder).filter(readerOf);
    if (files.length === 0) {
      throw new Fault(folder, `The folder has no file that ends in ${ENDINGS}.`);
    }
    return files.flatMap((file) => orFaults(() => readFile(file)));
  };

  return checkShows(names.flatMap((name) => orFaults(() => (isFolder(name) ? readFolder(name) : readFile(name)))));
};

export default readCatalogue;
