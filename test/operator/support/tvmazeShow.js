import { WEEK } from '../../../domain/durations.js';

const PREMIERE = '2021-03-14';
const IDS_PER_SHOW = 100_000;

const weeksAfterPremiere = (weeks) => new Date(Date.parse(PREMIERE) + weeks * WEEK).toISOString().slice(0, 10);

const numberedEpisodes = (seasons) => (
  seasons.flatMap((length, season) => Array.from({ length }, (_, index) => ({ season: season + 1, number: index + 1 })))
);

export const withEpisodes = (show, change) => ({ ...show, _embedded: { episodes: change(show._embedded.episodes) } });

// An invented show in TVmaze's shape. Give how many episodes each of its `seasons` has, or the `episodes` themselves.
const tvmazeShow = ({ id = 7, seasons = [6], episodes = numberedEpisodes(seasons), ...fields } = {}) => ({
  id,
  name: 'Harbour Lights',
  premiered: PREMIERE,
  weight: 80,
  network: { id: 1, name: 'North One' },
  webChannel: null,
  ...fields,
  _embedded: {
    episodes: episodes.map((episode, index) => ({
      id: id * IDS_PER_SHOW + index + 1,
      name: `Chapter ${index + 1}`,
      season: 1,
      number: index + 1,
      airdate: weeksAfterPremiere(index),
      ...episode,
    })),
  },
});

export default tvmazeShow;
