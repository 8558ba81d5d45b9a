import { faultsOf, isSound } from '../faults.js';
import { groupBy } from '../groups.js';
import { episodeIdFor, showIdFor } from '../spreadsheetIds.js';
import csvRows from './csvRows.js';
import { positionOf } from './fields.js';
import parseRows from './parseRows.js';
import { conflictingRows, givenIdOf, rowsByShow, SHOW_COLUMNS, showTitleOf } from './showRows.js';

// A spreadsheet says nothing of popularity.
const RANK = 0;

const toEpisode = ({ place, values }, showId) => {
  const { season, episode: number, title, airDate, 'episode id': givenId } = values;
  const id = episodeIdFor(showId, { givenId, season, number, title });
  return { id, ...positionOf(season, number), title, airDate, place, hasOwnId: Boolean(givenId) };
};

const toShow = (rows) => {
  const firstFilled = (column) => rows.find(({ values }) => values[column])?.values[column] ?? null;
  const [title, year, network] = SHOW_COLUMNS.map(firstFilled);
  const id = showIdFor({ givenId: firstFilled('show id'), title, year });
  const episodes = rows.map((row) => toEpisode(row, id));
  return { id, title, year, network, rank: RANK, episodes, place: rows[0].place, faults: [] };
};

// Leaving a faulty row out would retire its episode, so it stops every show that has its title or its show id.
const toShows = (sound, faulty) => {
  const faultyByTitle = groupBy(faulty, showTitleOf);
  const faultyTitleById = new Map(faulty.filter(givenIdOf).map((row) => [row.givenId, row.showTitle]));
  const blamedTitleOf = ([{ showTitle, givenId }]) => (
    faultyByTitle.has(showTitle) ? showTitle : faultyTitleById.get(givenId) ?? null
  );
  const showsByBlame = groupBy(rowsByShow(sound), blamedTitleOf);

  // The id stops another copy of the show in the same run too.
  const stopped = [...faultyByTitle].map(([showTitle, rows]) => {
    const [soundRows] = showsByBlame.get(showTitle) ?? [];
    return { id: soundRows && toShow(soundRows).id, title: rows[0].cells.show, faults: faultsOf(rows) };
  });
  return [...(showsByBlame.get(null) ?? []).map(toShow), ...stopped];
};

const readSpreadsheet = (text, { file, dateOrder }) => {
  const rows = parseRows(csvRows(text, file), dateOrder);
  const titles = new Set(rows.filter(({ cells, overflows }) => cells.show && !overflows).map(showTitleOf));
  const faulty = rows.filter((row) => !isSound(row));

  const strays = faulty.filter((row) => !titles.has(showTitleOf(row)));
  if (strays.length > 0) {
    return [{ faults: strays.map(({ faults }) => `${faults[0]} The row could be any show's, so the file stops.`) }];
  }
  const sound = rows.filter(isSound);
  return toShows(sound, [...faulty, ...conflictingRows(sound)]);
};

export default readSpreadsheet;
