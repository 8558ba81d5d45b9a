import cliProgress from 'cli-progress';
import { SECOND } from '../../domain/durations.js';

const BAR = {
  format: 'Importing {bar} {percentage}% ({value} of {total} episodes)',
  barsize: 24,
  // Otherwise the bar turns the terminal's wrapping off, and Ctrl-C leaves it so.
  linewrap: true,
  noTTYOutput: true,
  notTTYSchedule: 5 * SECOND,
};

// Hands `work` a bar to `start` and `increment`. In a log it is a line every few seconds.
const withProgress = async (work) => {
  const bar = new cliProgress.SingleBar(BAR, cliProgress.Presets.shades_classic);
  try {
    return await work(bar);
  } finally {
    bar.stop();
  }
};

export default withProgress;
