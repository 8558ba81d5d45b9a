import randomId from '../../src/utils/randomId.js';
import { forgetCallers, readAll } from '../support/database.js';
import launchApp from '../support/launchApp.js';
import seed from '../support/seed.js';

const CRASH = { name: 'TypeError', frames: ['render main.jsbundle:1:20'], version: '1.0.0' };

let app;
const send = async (crash) => (await fetch(`${app.firebase.functionsUrl}/diagnostics-recordCrash`, {
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(crash),
})).status;

beforeEach(async () => {
  await forgetCallers();
  app = await launchApp(await seed.member());
});

test("a member's crash is stored with its name, frames and version, and nothing else", async () => {
  const error = Object.assign(new Error('The butler did it'), { name: `Error${randomId()}` });
  await app.state('crashes').report(error);

  const [crash] = await readAll('crashes', 'name', error.name);
  expect(Object.keys(crash).sort()).toEqual(['expiresAt', 'frames', 'id', 'name', 'version']);
  expect(crash.frames[0]).toMatch(/ crashes\.test\.js:\d+:\d+$/);
  expect(JSON.stringify(crash)).not.toContain('butler');
});

test('a crash that is too large, or holds anything more, is refused', async () => {
  expect(await send({ ...CRASH, name: 'x'.repeat(9000) })).toBe(400);
  expect(await send({ ...CRASH, message: 'Private' })).toBe(400);
  expect(await send({ ...CRASH, frames: ['any free text'] })).toBe(400);
});

test('a caller can send ten crashes an hour', async () => {
  for (let sent = 0; sent < 10; sent += 1) {
    expect(await send(CRASH)).toBe(204);
  }
  expect(await send(CRASH)).toBe(429);
});
