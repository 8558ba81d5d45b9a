import * as groups from '../../dev/functions/index.js';
import connectAs from '../support/connectAs.js';
import dumpDatabase from '../support/dumpDatabase.js';
import seed from '../support/seed.js';

const VALID = {
  'account-requestCode': { email: 'someone@example.com' },
  'account-redeemCode': { requestId: 'a1', email: 'someone@example.com', code: '123456', newPassword: 'long enough' },
  'account-createProfile': { birthDate: '1990-04-12', utcOffset: 0, handle: 'someone' },
  'account-emailData': {},
  'account-beginDeletion': { erasePosts: false },
  'tracker-markThrough': { showId: 's1', episodeId: 'e1', requestId: 'r1' },
  'tracker-undoBatch': { showId: 's1', requestId: 'r1' },
  'safety-fileReport': { episodeId: 'e1', messageId: 'm1', reason: 'spam', note: 'A note' },
  'safety-decideCase': { caseId: 'e1_m1', decisionId: 'd1', hide: false, sanction: 'none' },
  'safety-reverseDecision': { decisionId: 'd1', part: 'hide' },
};
const OPTIONAL = ['newPassword', 'handle', 'note'];
const FREE_TEXT = ['newPassword', 'note'];

// Each is the arguments to send, and how the error that they get must begin.
const badArguments = (valid) => [
  ...[null, 'text', [], { ...valid, role: 'moderator' }].map((data) => [data, 'arguments']),
  ...Object.keys(valid).flatMap((field) => [
    ...(OPTIONAL.includes(field) ? [] : [undefined]),
    ...(FREE_TEXT.includes(field) ? [] : ['../users/someone', 'a/b']),
    { nested: [true] },
    1e9,
    'x'.repeat(5000),
  ].map((value) => [{ ...valid, [field]: value }, field])),
];

test('every callable is listed here', () => {
  const callables = Object.entries(groups).flatMap(([group, functions]) => Object.entries(functions)
    .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
    .map(([name]) => `${group}-${name}`));
  expect(callables.sort()).toEqual(Object.keys(VALID).sort());
});

test('missing, mistyped, oversized and path-like arguments get an error that names them, and no write', async () => {
  const member = await seed.member({ role: 'moderator' });
  const { call } = await connectAs(member);
  // Triggers from other tests may still be writing, but never about this member or to these collections.
  const snapshot = async () => (await dumpDatabase())
    .filter(({ path, text }) => text.includes(member.uid) || /^(rateLimits|signInCodes|cases|decisions)\//.test(path));
  const before = await snapshot();

  await Promise.all(Object.entries(VALID).map(async ([name, valid]) => {
    for (const [data, culprit] of badArguments(valid)) {
      const { reason, message } = await call(name, data).then(() => ({}), (failure) => failure);
      expect({ name, reason, message })
        .toEqual({ name, reason: 'invalid-argument', message: expect.stringMatching(`^${culprit}: .{10,200}$`) });
    }
  }));

  expect(await snapshot()).toEqual(before);
});
