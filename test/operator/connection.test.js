import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HOST, PROJECT_ID } from '../../dev/emulators/project.js';
import emptyProject from './support/emptyProject.js';
import folderWith from './support/folderWith.js';
import npmRun from './support/npmRun.js';
import tvmazeShow from './support/tvmazeShow.js';

const COMMANDS = [['catalogue:import', ['show.json']], ['role', ['grant', 'ada']]];

const closedAddress = async () => {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return `${HOST}:${port}`;
};

// An empty home has no saved sign-in, and the dead proxy keeps any request on this computer.
const withNoCredentials = async (home) => {
  const proxy = `http://${await closedAddress()}`;
  return {
    HOME: home,
    APPDATA: home,
    FIRESTORE_EMULATOR_HOST: undefined,
    ...Object.fromEntries(['grpc_proxy', 'https_proxy', 'HTTPS_PROXY'].map((name) => [name, proxy])),
    ...Object.fromEntries(['no_grpc_proxy', 'no_proxy', 'NO_PROXY'].map((name) => [name, undefined])),
  };
};

test.each(COMMANDS)('%s ends in one sentence when the database cannot be reached', async (script, words) => {
  const address = await closedAddress();
  const options = { cwd: folderWith({ 'show.json': tvmazeShow() }), env: { FIRESTORE_EMULATOR_HOST: address } };

  expect(await npmRun(script, ['--project', PROJECT_ID, '--timeout', '1', ...words], options)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: `The Firestore emulator at ${address} did not answer in 1 second: `
      + 'check the connection and run the command again.\n',
  });
});

test.each([
  ['no credentials', undefined],
  ['a key file that is gone', 'gone.json'],
  ['a key file that holds something else', 'show.json'],
])('the import ends in one sentence with %s', async (_, keyFile) => {
  const cwd = folderWith({ 'show.json': tvmazeShow() });
  const env = { ...await withNoCredentials(cwd), GOOGLE_APPLICATION_CREDENTIALS: keyFile && path.join(cwd, keyFile) };

  expect(await npmRun('catalogue:import', ['--project', PROJECT_ID, 'show.json'], { cwd, env })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Could not sign in to Google Cloud: .*application-default login.*\.\n$/),
  });
});

test.each([
  ['PERMISSION_DENIED', 'refused access: check the project id'],
  ['UNAUTHENTICATED', 'did not accept your credentials'],
  ['INTERNAL', 'answered "The server gave its reason".'],
])('the status %s becomes a sentence', async (status, sentence) => {
  const { database } = await emptyProject();
  const refusal = Object.assign(new Error('The server gave its reason'), { code: GrpcStatus[status] });

  await expect(database.answerTo(Promise.reject(refusal))).rejects.toThrow(sentence);
});
