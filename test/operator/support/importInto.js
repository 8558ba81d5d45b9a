import importShows from '../../../scripts/catalogue/write/importShows.js';
import readFiles from './readFiles.js';

// Imports shows in TVmaze's shape. `afterRequest` runs when Firestore has carried out a request and before the
// import hears of it, so throwing there is a kill at that moment.
const importInto = ({ database }, shows, { afterRequest } = {}) => {
  const answerTo = (request) => database.answerTo(request).finally(afterRequest);
  return importShows({ ...database, answerTo }, readFiles({ 'shows.json': shows }).shows);
};

export default importInto;
