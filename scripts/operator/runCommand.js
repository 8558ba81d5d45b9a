import { parseArgs } from 'node:util';
import { CommandError, UsageError } from './errors.js';
import { printProblem } from './terminal.js';

const FAILED = 1;
const MISUSED = 2;

const parseCommandLine = (options) => {
  try {
    return parseArgs({ options: { ...options, help: { type: 'boolean', short: 'h' } }, allowPositionals: true });
  } catch (error) {
    throw new UsageError(error.message.replace(/(?<=\.)\s.*/s, ''));
  }
};

const flushed = (stream) => new Promise((resolve) => {
  stream.once('error', resolve).write('', resolve);
});

// Calls `run(options, words)` with the command line, and ends the process.
const runCommand = async ({ usage, options, run }) => {
  try {
    const { values, positionals } = parseCommandLine(options);
    if (values.help) {
      console.log(usage);
    } else {
      await run(values, positionals);
    }
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }
    printProblem(error.message);
    if (error instanceof UsageError) {
      console.error(`\n${usage}`);
    }
    process.exitCode = error instanceof UsageError ? MISUSED : FAILED;
  }
  // The SDK cannot cancel a request, and would go on retrying an unanswered one for minutes.
  await Promise.all([process.stdout, process.stderr].map(flushed));
  process.exit();
};

export default runCommand;
