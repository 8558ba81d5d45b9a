import countOf from '../domain/countOf.js';
import { faultsOf } from './catalogue/faults.js';
import { DATE_ORDERS } from './catalogue/read/airDates.js';
import readCatalogue from './catalogue/read/readCatalogue.js';
import { faultLines, listingLines, summaryLines } from './catalogue/report.js';
import withProgress from './catalogue/withProgress.js';
import importShows from './catalogue/write/importShows.js';
import { CONNECTION_OPTIONS, CONNECTION_USAGE, connectionFrom } from './operator/connectionOptions.js';
import { CommandError, UsageError } from './operator/errors.js';
import openDatabase from './operator/openDatabase.js';
import runCommand from './operator/runCommand.js';
import { printLine, printProblem } from './operator/terminal.js';

const OPTIONS = {
  ...CONNECTION_OPTIONS,
  // Typed before the `--`, this option goes to npm, which runs the script all the same.
  'dry-run': { type: 'boolean', default: process.env.npm_config_dry_run === 'true' },
  'allow-removals': { type: 'boolean', default: false },
  dates: { type: 'string' },
};

const USAGE = `Usage: npm run catalogue:import -- --project ID PATH...

Brings the catalogue up to date from TVmaze JSON and spreadsheet CSV, given as files or folders.
docs/catalogue.md describes the formats, limits and faults.

${CONNECTION_USAGE}
  --dry-run           List what the files hold. Needs no project and no database.
  --allow-removals    Go ahead where over a fifth of a show's episodes would be retired.
  --dates ORDER       Read a date such as 03/04/2021 as ${DATE_ORDERS.join(' or ')}.`;

// Returns the shows that were stopped.
const publish = async (shows, connection, { allowRemovals }) => {
  const database = await openDatabase(connection);
  const outcomes = await withProgress((progress) => importShows(database, shows, { allowRemovals, progress }));
  const stopped = outcomes.filter(({ status }) => status === 'stopped');
  faultLines(stopped).forEach(printProblem);
  summaryLines(outcomes).forEach(printLine);
  return stopped;
};

const run = async ({ 'dry-run': dryRun, 'allow-removals': allowRemovals, dates: dateOrder, ...options }, paths) => {
  if (paths.length === 0) {
    throw new UsageError('Name at least one file or folder.');
  }
  if (dateOrder !== undefined && !DATE_ORDERS.includes(dateOrder)) {
    throw new UsageError(`--dates takes ${DATE_ORDERS.join(' or ')}.`);
  }
  const connection = dryRun ? null : connectionFrom(options);

  // npm runs a script in the project's root, and keeps the operator's own folder in INIT_CWD.
  const { shows, faulty } = readCatalogue(paths, { from: process.env.INIT_CWD ?? process.cwd(), dateOrder });
  if (dryRun) {
    listingLines(shows).forEach(printLine);
  }
  faultLines(faulty).forEach(printProblem);
  const stopped = connection && shows.length > 0 ? await publish(shows, connection, { allowRemovals }) : [];

  const faults = faultsOf([...faulty, ...stopped]);
  if (faults.length > 0) {
    throw new CommandError(`Found ${countOf(faults.length, 'fault')}. A show with a fault is left as it was.`);
  }
};

await runCommand({ usage: USAGE, options: OPTIONS, run });
