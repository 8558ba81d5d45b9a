import { z } from 'zod';
import episodeCountOf from '../episodeCountOf.js';
import { faultAt } from '../faults.js';
import { UNTITLED } from '../titles.js';
import { FIELDS, positionOf, problemWith, tidyText } from './fields.js';
import jsonRecords from './jsonRecords.js';
import refuseLongFile from './refuseLongFile.js';

const NOT_A_SHOW = 'Expected a TVmaze show with its episodes in _embedded.episodes.';

const textSchema = z.string('should be text').transform(tidyText).pipe(FIELDS.text);
const idSchema = z.int('should be a whole number').nonnegative('should be a whole number');
const dateSchema = z.preprocess(
  (date) => (date === '' ? null : date),
  z.iso.date('should be a real date, written as YYYY-MM-DD').nullable(),
).optional();
const channelSchema = z.object({ name: textSchema }, 'should be an object with a name').nullish();

const episodeSchema = z.object({
  id: idSchema,
  name: textSchema.nullish(),
  season: FIELDS.season,
  number: FIELDS.number.nullable(),
  type: textSchema.nullish(),
  airdate: dateSchema,
}, 'should be an object');

const showSchema = z.object({
  id: idSchema,
  name: textSchema.refine(Boolean),
  premiered: dateSchema,
  weight: z.number('should be a number').nullish(),
  network: channelSchema,
  webChannel: channelSchema,
  _embedded: z.object({ episodes: z.array(episodeSchema) }),
});

const tvmazeId = (id) => `tvmaze-${id}`;

const hasId = (value) => idSchema.safeParse(value?.id).success;

const listsEpisodes = ({ value }) => Array.isArray(value?._embedded?.episodes);

const toEpisode = ({ id, name, season, number, type, airdate }, showPlace) => ({
  id: tvmazeId(id),
  ...positionOf(season, type?.endsWith('special') ? null : number),
  title: name || UNTITLED,
  airDate: airdate ?? null,
  place: `${showPlace}, episode ${id}`,
});

const toShow = ({ id, name, premiered, weight, network, webChannel, _embedded }, place) => ({
  id: tvmazeId(id),
  title: name,
  year: premiered ? Number(premiered.slice(0, 4)) : null,
  network: network?.name || webChannel?.name || null,
  rank: weight ?? 0,
  episodes: _embedded.episodes.map((episode) => toEpisode(episode, place)),
  place,
  faults: [],
});

const faultFor = (issue, { place, value }) => {
  if (issue.path[0] !== '_embedded') {
    return faultAt(place, problemWith(`show's ${issue.path.join(' ')}`, issue));
  }
  const [index, field = 'episode'] = issue.path.slice(2);
  const episode = value._embedded.episodes[index];
  const name = hasId(episode) ? `episode ${episode.id}` : `entry ${index + 1} of the episodes`;
  return faultAt(`${place}, ${name}`, problemWith(field, issue));
};

// Keeps the id, so that another copy of the show in the same run is stopped too.
const toFaultyShow = (value, faults) => ({
  id: hasId(value) ? tvmazeId(value.id) : undefined,
  title: textSchema.safeParse(value.name).data,
  faults,
});

const readRecord = (record) => {
  const { place, value } = record;
  const { data, error } = showSchema.safeParse(value, { reportInput: true });
  return error ? toFaultyShow(value, error.issues.map((issue) => faultFor(issue, record))) : toShow(data, place);
};

const readTvmaze = (text, { file }) => {
  const records = jsonRecords(text, file);
  const shows = records.filter(listsEpisodes);
  refuseLongFile(file, episodeCountOf(shows.map(({ value }) => value._embedded)));

  const faults = records
    .filter((record) => !listsEpisodes(record))
    .flatMap((record) => record.faults ?? faultAt(record.place, NOT_A_SHOW));
  return [...shows.map(readRecord), ...faults.length > 0 ? [{ faults }] : []];
};

export default readTvmaze;
