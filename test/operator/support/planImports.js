import planShow from '../../../scripts/catalogue/plan/planShow.js';
import readFiles from './readFiles.js';

// Plans each version of one show over the plan before it, with no database, and returns the last plan.
const planImports = (name, versions, options) => versions.reduce((before, content) => {
  const [show] = readFiles({ [name]: content }).shows;
  return planShow(show, before && { ...before.fields, episodes: before.episodes }, options);
}, null);

export default planImports;
