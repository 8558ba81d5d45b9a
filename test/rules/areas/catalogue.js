import paths from '../../../domain/paths.js';
import { writtenByServer } from '../support/cases.js';
import { MEMBERS } from '../support/people.js';
import { LOCKED, SHOW } from '../support/world.js';

export default [paths.show(SHOW), `${paths.guide(SHOW)}/0`, paths.episode(LOCKED)]
  .flatMap((path) => writtenByServer(path, { getters: MEMBERS }));
