import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { Fault } from '../faults.js';
import { MAX_FILE_MEGABYTES } from '../limits.js';

const MEGABYTE = 1_000_000;

// Finder and spreadsheet programs leave such files beside the real ones.
const HIDDEN = /^(\.|~\$)/;

const PROBLEMS = {
  ENOENT: 'There is no such file or folder.',
  EACCES: 'You have no permission to read it.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'This is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in a spreadsheet).',
};

// Files keep the names that the operator gave them, which count from the folder `from`.
const filesIn = (from) => {
  const access = (name, operation) => {
    try {
      return operation(path.resolve(from, name));
    } catch (error) {
      throw new Fault(name, PROBLEMS[error.code] ?? `It cannot be read (${error.code}).`);
    }
  };

  const filesBelow = (folder) => access(folder, (fullPath) => readdirSync(fullPath, { withFileTypes: true }))
    .filter(({ name }) => !HIDDEN.test(name))
    .flatMap((entry) => {
      const name = path.join(folder, entry.name);
      return entry.isDirectory() ? filesBelow(name) : [name];
    })
    .sort();

  return {
    filesBelow,
    isFolder: (name) => access(name, statSync).isDirectory(),
    textOf: (file) => {
      const stats = access(file, statSync);
      if (!stats.isFile()) {
        throw new Fault(file, 'This is not an ordinary file.');
      }
      if (stats.size > MAX_FILE_MEGABYTES * MEGABYTE) {
        throw new Fault(file, `The file is over the limit of ${MAX_FILE_MEGABYTES} MB. Split it between shows.`);
      }
      const text = access(file, (fullPath) => new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(fullPath)));
      return text.replace(/\r\n?/g, '\n');
    },
  };
};

export default filesIn;
