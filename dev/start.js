import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import previewConfig from './browser/vite.config.js';
import connectAdmin from './emulators/connectAdmin.js';
import { requireFreePorts, SetupError } from './emulators/prerequisites.js';
import { portsAt, PROJECT_ID } from './emulators/project.js';
import startEmulators from './emulators/startEmulators.js';
import { DEV_PORT_OFFSET } from './emulators/testEmulators.js';
import { LOGINS, PASSWORD } from './seed/logins.js';
import seedSamples from './seed/seedSamples.js';

const DATA_DIR = '.emulator-data';

const readOptions = () => {
  try {
    return parseArgs({ options: { catalogue: { type: 'string', multiple: true } } }).values;
  } catch {
    throw new SetupError('The only option is a catalogue to load: npm run dev -- --catalogue PATH');
  }
};

// Through the operator's own command, which finds the emulator in the environment.
const importCatalogue = async (paths) => {
  const command = ['scripts/importCatalogue.js', '--project', PROJECT_ID, ...paths];
  const [exitCode] = await once(spawn(process.execPath, command, { stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) {
    console.log('Not all of that catalogue was loaded. The app starts with the rest.');
  }
};

const start = async () => {
  const { catalogue } = readOptions();
  const ports = portsAt(DEV_PORT_OFFSET);
  await requireFreePorts([ports.preview]);

  const emulators = await startEmulators({
    ports,
    dataDir: DATA_DIR,
    onStart: () => console.log('Starting the Firebase emulators…'),
  });
  await seedSamples(connectAdmin(ports));
  if (catalogue) {
    await importCatalogue(catalogue);
  }

  const preview = await createServer(previewConfig({ portOffset: DEV_PORT_OFFSET, development: true }));
  await preview.listen();
  console.log(`\nSeenroom is at http://localhost:${ports.preview}`);
  console.log(`Sign in as ${LOGINS[0].email} with the password ${PASSWORD}, or make an account.`);
  console.log(`Ctrl-C stops everything and keeps the data in ${DATA_DIR}.`);

  process.exitCode = 0;
  const [exitCode] = await emulators.exited;
  if (exitCode !== 0) {
    throw new SetupError(`The Firebase emulators stopped: read ${emulators.logFile} for the cause.`);
  }
};

try {
  await start();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
process.exit();
