import paths from '../../../domain/paths.js';
import { writtenByServer } from '../support/cases.js';
import { ADA } from '../support/people.js';

const COLLECTIONS = [
  'handles',
  'signInCodes',
  'unfinishedImports',
  'rateLimits',
  'erasedTexts',
  'deletions',
  'crashes',
  `${paths.user(ADA)}/markBatches`,
  'unheardOf',
];

// Each document carries Ada's id in its name and in a field, and even she is refused.
export default COLLECTIONS
  .map((name) => `${name}/${ADA}`)
  .flatMap((path) => writtenByServer(path, { given: { [path]: { userId: ADA } } }));
