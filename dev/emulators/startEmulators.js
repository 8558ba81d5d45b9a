import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { requireEmulatorTools, requireFreePorts, SetupError } from './prerequisites.js';
import { HOST, PROJECT_ID } from './project.js';

const READY_LINE = 'All emulators ready';
const POLL_MS = 200;
const INTERRUPTED = 130;

// Without these the Admin SDK looks for a cloud metadata server, and the CLI waits on the npm registry.
const STAY_LOCAL = { METADATA_SERVER_DETECTION: 'none', NO_UPDATE_NOTIFIER: '1', npm_config_offline: 'true' };

// The CLI takes ports only from a config file, and that file must sit in the project's root.
const writeConfig = ({ firestoreWebsocket, ...ports }) => {
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'));
  for (const [name, port] of Object.entries(ports)) {
    config.emulators[name] = { host: HOST, port };
  }
  config.emulators.firestore.websocketPort = firestoreWebsocket;
  const file = `firebase.ports-${ports.hub}.json`;
  writeFileSync(file, JSON.stringify(config));
  return file;
};

// Production projects hide which addresses have an account; the emulator does so only when asked.
const matchProductionAuth = (ports) => fetch(`http://${HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/config`, {
  method: 'PATCH',
  headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
  body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
});

const dataFlags = (dataDir) => {
  if (!dataDir) {
    return [];
  }
  return ['--export-on-exit', dataDir, ...(existsSync(dataDir) ? ['--import', dataDir] : [])];
};

// Returns a way to undo it.
const stopWithThisProcess = (stop) => {
  const stopThenExit = () => stop().then(() => process.exit(process.exitCode ?? INTERRUPTED));
  const handlers = [['exit', stop], ['SIGINT', stopThenExit], ['SIGTERM', stopThenExit], ['SIGHUP', stopThenExit]];
  handlers.forEach(([event, handler]) => process.on(event, handler));
  return () => handlers.forEach(([event, handler]) => process.off(event, handler));
};

// Resolves once Auth, Firestore and Functions answer. With `dataDir`, their data is kept there between runs.
const startEmulators = async ({ ports: { preview, ...ports }, dataDir, onStart }) => {
  requireEmulatorTools();
  await requireFreePorts(Object.values(ports));
  onStart?.();

  // The CLI finds its running emulators through a file in TMPDIR, so each set needs a folder of its own.
  const workDir = path.resolve('.cache', `emulators-${ports.hub}`);
  mkdirSync(workDir, { recursive: true });
  const logFile = path.relative('.', path.join(workDir, 'output.log'));
  const log = openSync(logFile, 'w');
  const config = writeConfig(ports);

  // Detached, so that Ctrl-C reaches the CLI once, from `stop`: a second signal makes it quit without saving.
  const cli = spawn(
    'firebase',
    [
      'emulators:start', '--only', 'auth,firestore,functions',
      '--project', PROJECT_ID, '--config', config, ...dataFlags(dataDir),
    ],
    { detached: true, stdio: ['ignore', log, log], env: { ...process.env, ...STAY_LOCAL, TMPDIR: workDir } },
  );
  const exited = once(cli, 'exit');
  const stop = () => {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    rmSync(config, { force: true });
    return exited;
  };
  exited.then(stopWithThisProcess(stop));

  while (!readFileSync(logFile, 'utf8').includes(READY_LINE)) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new SetupError(`The Firebase emulators did not start: read ${logFile} for the cause.`);
    }
    await sleep(POLL_MS);
  }
  await matchProductionAuth(ports);
  return { stop, exited, logFile };
};

export default startEmulators;
