import countOf from '../../../domain/countOf.js';
import { episodeCode, isSpecial } from '../../../domain/episodes.js';
import { quoted } from '../../operator/terminal.js';
import { faultAt, faultsOf, isSound } from '../faults.js';
import { groupBy, groupsOf } from '../groups.js';
import { MAX_EPISODES_PER_SHOW } from '../limits.js';

const contentOf = (show) => JSON.stringify(show, (key, value) => (key === 'place' ? undefined : value));

const clashesAmong = (episodes) => {
  const placeOfCode = new Map();
  const placeOfId = new Map();
  const faults = [];
  for (const episode of episodes) {
    const { id, title, place } = episode;
    const code = episodeCode(episode);
    if (!isSpecial(episode) && placeOfCode.has(code)) {
      faults.push(faultAt(place, `${code} is listed twice, also at ${placeOfCode.get(code)}.`));
    } else if (placeOfId.has(id)) {
      faults.push(faultAt(place, `${quoted(title)} would share a room with ${placeOfId.get(id)}. Give it its own id.`));
    }
    placeOfCode.set(code, place);
    placeOfId.set(id, place);
  }
  return faults;
};

const faultsWithin = ({ place, episodes }) => (
  episodes.length > MAX_EPISODES_PER_SHOW
    ? [faultAt(place, `The show is over the limit of ${countOf(MAX_EPISODES_PER_SHOW, 'episode')}.`)]
    : clashesAmong(episodes)
);

// Nothing tells which of two copies is the newer, so copies that differ stop the show.
const oneOf = ([show, ...copies]) => {
  const faults = faultsOf([show, ...copies]);
  if (faults.length > 0) {
    return { ...show, faults };
  }
  const other = copies.find((copy) => contentOf(copy) !== contentOf(show));
  if (other) {
    return { ...show, faults: [faultAt(other.place, `This differs from its copy at ${show.place}. Import only one.`)] };
  }
  return { ...show, faults: faultsWithin(show) };
};

// Which show an episode really belongs to is not in the files, so every show that claims it stops.
const stopSharedRooms = (shows) => {
  const claims = shows.filter(isSound).flatMap((show) => show.episodes.map((episode) => ({ show, episode })));
  const disputes = groupsOf(claims, ({ episode }) => episode.id)
    .filter((rivals) => rivals.length > 1)
    .flatMap((rivals) => rivals.map(({ show, episode }, index) => {
      const { place } = rivals.at(index - 1).episode;
      return { show, faults: [faultAt(episode.place, `The id is also at ${place}, and shows cannot share a room.`)] };
    }));
  const disputesOf = groupBy(disputes, ({ show }) => show);
  return shows.map((show) => (disputesOf.has(show) ? { ...show, faults: faultsOf(disputesOf.get(show)) } : show));
};

// The checks that hold whatever format a show came in.
const checkShows = (entries) => {
  const checked = stopSharedRooms(groupsOf(entries, (entry) => entry.id ?? entry).map(oneOf));
  return { shows: checked.filter(isSound), faulty: checked.filter((entry) => !isSound(entry)) };
};

export default checkShows;
