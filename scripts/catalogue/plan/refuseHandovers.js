import { episodeCode } from '../../../domain/episodes.js';
import mapBy from '../../../domain/mapBy.js';
import { quoted } from '../../operator/terminal.js';
import { Fault } from '../faults.js';
import { episodePartOf, isSpreadsheetId } from '../spreadsheetIds.js';
import { hasRealTitle, titleKey } from '../titles.js';

const SHOW_FIELDS = ['title', 'year', 'network'];

const keepsTitle = (episode, others) => (
  others.has(episode.id) && titleKey(others.get(episode.id).title) === titleKey(episode.title)
);

const lacksId = (episode) => episode?.hasOwnId === false;

const differ = (a, b) => Boolean(a && b) && titleKey(String(a)) !== titleKey(String(b));

// Two shows can have one title and year, and two spreadsheets can both count their shows from 1.
const refuseAnotherShow = (show, stored) => {
  const listed = mapBy(show.episodes, 'id');
  const known = stored.episodes.filter((episode) => hasRealTitle(episode) && listed.has(episode.id));
  const retitled = known.filter((episode) => !keepsTitle(episode, listed));
  const [field, secondField] = SHOW_FIELDS.filter((name) => differ(show[name], stored[name]));
  const differsFurther = known.length > 0 ? retitled.length >= known.length / 2 : Boolean(secondField);
  if (field && differsFurther) {
    throw new Fault(
      show.place,
      `This looks like another show than the stored ${show.id}, whose ${field} is ${quoted(String(stored[field]))}. `
      + `Give it a show id of its own. If it is the same show, import the new ${field} in a run by itself.`,
    );
  }
};

// A title has moved when it left one id and arrived at another. One that a show merely uses twice has not.
const refuseMovedTitles = (show, stored) => {
  const [listed, known] = [mapBy(show.episodes, 'id'), mapBy(stored.episodes, 'id')];
  const departures = new Map(stored.episodes
    .filter((episode) => !keepsTitle(episode, listed))
    .map((episode) => [titleKey(episode.title), episode]));
  const originOf = (episode) => departures.get(titleKey(episode.title));

  const moved = show.episodes
    .filter((episode) => originOf(episode) && hasRealTitle(episode) && !keepsTitle(episode, known))
    .find((episode) => lacksId(episode) || lacksId(listed.get(originOf(episode).id)));
  if (moved) {
    const origin = originOf(moved);
    throw new Fault(
      moved.place,
      `${quoted(moved.title)} was ${episodeCode(origin)} and is now ${episodeCode(moved)}, so its room would `
      + `change hands. To keep the room with it, give it the episode id ${episodePartOf(origin.id)}.`,
    );
  }
};

const refuseInheritedRooms = (show, stored) => {
  const retired = mapBy(stored.episodes.filter((episode) => episode.retired && hasRealTitle(episode)), 'id');
  const heir = show.episodes.find((episode) => (
    lacksId(episode) && retired.has(episode.id) && !keepsTitle(episode, retired)
  ));
  if (heir) {
    throw new Fault(
      heir.place,
      `${quoted(heir.title)} would take over the room of the retired ${quoted(retired.get(heir.id).title)}. `
      + `Give it a new episode id, or the id ${episodePartOf(heir.id)} if it is the same episode.`,
    );
  }
};

// Throws a fault where a room would pass to another episode. TVmaze keeps an id with its episode for good, but a
// spreadsheet's ids may come from titles and positions, which shift.
const refuseHandovers = (show, stored) => {
  if (isSpreadsheetId(show.id)) {
    refuseAnotherShow(show, stored);
    refuseMovedTitles(show, stored);
    refuseInheritedRooms(show, stored);
  }
};

export default refuseHandovers;
