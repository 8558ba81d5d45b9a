import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LIST_ENDPOINTS = `
  const groups = Object.entries(await import('./index.js'));
  const endpoints = groups.flatMap(([group, functions]) => Object.entries(functions).map(
    ([name, { __endpoint }]) => [group + '-' + name, __endpoint],
  ));
  console.log(JSON.stringify(Object.fromEntries(endpoints)));`;

const folder = mkdtempSync(path.join(tmpdir(), 'seenroom-functions-'));
const read = (file) => readFileSync(path.join(folder, file), 'utf8');
let endpoints;

beforeAll(() => {
  execFileSync(process.execPath, ['scripts/buildFunctions.js', folder]);
  mkdirSync(path.join(folder, 'node_modules'));
  for (const name of Object.keys(JSON.parse(read('package.json')).dependencies)) {
    symlinkSync(path.resolve('node_modules', name), path.join(folder, 'node_modules', name));
  }
  const listed = execFileSync(process.execPath, ['--input-type=module', '-e', LIST_ENDPOINTS], { cwd: folder });
  endpoints = JSON.parse(listed);
});

afterAll(() => rmSync(folder, { recursive: true }));

test('the built folder loads outside the checkout with only the dependencies it declares', () => {
  expect(Object.keys(endpoints)).toEqual(expect.arrayContaining(['account-requestCode', 'rooms-afterPost']));
  expect(Object.keys(JSON.parse(read('package.json')).dependencies).sort())
    .toEqual(['firebase-admin', 'firebase-functions', 'nodemailer', 'zod']);
});

test('it holds nothing from dev/', () => {
  expect(read('index.js')).toContain('functions/account/createSmtpMailer.js');
  expect(read('index.js')).not.toMatch(/\bdev\/|demo-seenroom|mailbox/);
});

test('every trigger is retried, since production drops a failed one otherwise', () => {
  const triggers = Object.values(endpoints).filter(({ eventTrigger }) => eventTrigger);
  expect(triggers.length).toBeGreaterThan(0);
  expect(triggers.filter(({ eventTrigger }) => eventTrigger.retry !== true)).toEqual([]);
});

test.each([
  ['account-requestCode', ['SMTP_URL', 'HASH_KEY']],
  ['account-redeemCode', ['HASH_KEY']],
  ['account-createProfile', ['HASH_KEY']],
  ['account-emailData', ['SMTP_URL']],
  ['account-beginDeletion', ['HASH_KEY']],
  ['safety-fileReport', ['HASH_KEY']],
  ['diagnostics-recordCrash', ['HASH_KEY']],
])('%s is given the secrets that it reads', (name, secrets) => {
  expect(endpoints[name].secretEnvironmentVariables.map(({ key }) => key)).toEqual(secrets);
});
