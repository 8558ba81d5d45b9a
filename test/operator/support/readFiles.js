import { faultsOf } from '../../../scripts/catalogue/faults.js';
import readCatalogue from '../../../scripts/catalogue/read/readCatalogue.js';
import folderWith from './folderWith.js';

// Reads `{ name: content }` from disk, as the command would.
const readFiles = (files, { names = Object.keys(files), dateOrder } = {}) => {
  const { shows, faulty } = readCatalogue(names, { from: folderWith(files), dateOrder });
  return { shows, titles: shows.map(({ title }) => title), faults: faultsOf(faulty) };
};

export default readFiles;
