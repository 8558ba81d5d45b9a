import countOf from '../../../domain/countOf.js';
import { episodeCode } from '../../../domain/episodes.js';
import mapBy from '../../../domain/mapBy.js';
import { Fault } from '../faults.js';
import { episodePartOf, isSpreadsheetId } from '../spreadsheetIds.js';
import { titleKey } from '../titles.js';

const labelOf = (episode) => `${episodeCode(episode)} ${titleKey(episode.title)}`;

const refuseChangedIds = (added, vanished) => {
  const formerIds = new Map(vanished.map((episode) => [labelOf(episode), episode.id]));
  const changed = added.find((episode) => formerIds.has(labelOf(episode)));
  if (changed) {
    throw new Fault(
      changed.place,
      `${episodeCode(changed)} has a new episode id, so its room would be left behind. Give it the id `
      + `${episodePartOf(formerIds.get(labelOf(changed)))} to keep the room, or run again with --allow-removals.`,
    );
  }
};

// Throws a fault for removals that are more often a mistake in the file than a real change.
const refuseRemovals = (show, stored) => {
  const [listed, known] = [mapBy(show.episodes, 'id'), mapBy(stored.episodes, 'id')];
  const current = stored.episodes.filter(({ retired }) => !retired);
  const vanished = current.filter(({ id }) => !listed.has(id));

  if (isSpreadsheetId(show.id)) {
    refuseChangedIds(show.episodes.filter(({ id }) => !known.has(id)), vanished);
  }
  if (vanished.length > current.length / 5) {
    throw new Fault(
      show.place,
      `This would retire over a fifth of the show: ${countOf(vanished.length, 'episode')}, from `
      + `${episodeCode(vanished[0])}. If the file is complete, run again with --allow-removals.`,
    );
  }
};

export default refuseRemovals;
