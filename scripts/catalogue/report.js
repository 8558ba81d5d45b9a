import countOf from '../../domain/countOf.js';
import { episodeCode } from '../../domain/episodes.js';
import { quoted } from '../operator/terminal.js';
import episodeCountOf from './episodeCountOf.js';
import { inGuideOrder, seasonCountOf } from './plan/guide.js';

const FAULTS_PER_SHOW = 10;
const SHOW_STATUSES = ['added', 'changed', 'unchanged'];
const EPISODE_STATUSES = ['added', 'changed', 'retired', 'unchanged'];

const showLine = ({ id, title, year, network, episodes }) => {
  const details = [year, network].filter(Boolean).join(', ');
  const size = `${countOf(seasonCountOf(episodes), 'season')}, ${countOf(episodes.length, 'episode')}`;
  return `${title}${details && ` (${details})`}: ${size} [${id}]`;
};

const episodeLine = (episode) => (
  `  ${episodeCode(episode).padEnd(13)} ${(episode.airDate ?? 'no date').padEnd(10)}  ${episode.title} [${episode.id}]`
);

const tallyOf = (statuses, count) => statuses.map((status) => countOf(count(status), status, status)).join(', ');

export const listingLines = (shows) => [
  ...shows.flatMap((show) => [showLine(show), ...inGuideOrder(show.episodes).map(episodeLine)]),
  `Read ${countOf(shows.length, 'show')} and ${countOf(episodeCountOf(shows), 'episode')}. Nothing was written.`,
];

export const faultLines = (stopped) => stopped.flatMap(({ title, faults }) => {
  const lines = faults.slice(0, FAULTS_PER_SHOW);
  if (faults.length > lines.length) {
    lines.push(`…and ${countOf(faults.length - lines.length, 'more fault')}.`);
  }
  return title ? [`Stopped ${quoted(title)}:`, ...lines.map((line) => `  ${line}`)] : lines;
});

export const summaryLines = (outcomes) => {
  const showsThatAre = (status) => outcomes.filter((outcome) => outcome.status === status).length;
  const episodesThatAre = (status) => outcomes.reduce((count, { tally }) => count + (tally?.[status] ?? 0), 0);
  return [
    `Shows: ${tallyOf(SHOW_STATUSES, showsThatAre)}.`,
    `Episodes: ${tallyOf(EPISODE_STATUSES, episodesThatAre)}.`,
  ];
};
