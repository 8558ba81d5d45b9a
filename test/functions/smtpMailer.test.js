import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST, LOCAL_HASH_KEY } from '../../dev/emulators/project.js';
import createSmtpMailer from '../../functions/account/createSmtpMailer.js';
import emailData from '../../functions/account/emailData.js';
import { redeemCode, requestCode } from '../../functions/account/signInCodes.js';
import randomId from '../../src/utils/randomId.js';
import seed from '../support/seed.js';

jest.mock('firebase-functions/logger', () => ({ logger: { error: jest.fn() } }));

const received = [];
const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ password }, _, done) => done(password === 'p@ss' ? null : new Error('Wrong password'), { user: 'app' }),
  onData: async (stream, { envelope }, done) => {
    const mail = await PostalMime.parse(await buffer(stream));
    received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
    done();
  },
});

const mailerWith = (password) => createSmtpMailer({
  smtpUrl: { value: () => `smtp://app:${encodeURIComponent(password)}@${HOST}:${server.server.address().port}` },
  from: { value: () => 'Seenroom <hello@example.com>' },
});

beforeAll(() => once(server.listen(0, HOST), 'listening'));
afterAll(() => new Promise((resolve) => server.close(resolve)));

test('a code sent over SMTP reaches its one address and can be redeemed', async () => {
  const email = `o'brien+${randomId()}@example.com`;
  const handedIn = { mailer: mailerWith('p@ss'), hashKey: LOCAL_HASH_KEY };
  const { requestId } = await requestCode(handedIn, { email, caller: randomId() });

  const mail = received.at(-1);
  expect(mail).toMatchObject({ recipients: [email], from: { name: 'Seenroom' }, subject: 'Your Seenroom code' });
  await expect(redeemCode(handedIn, { requestId, email, code: mail.text.match(/\d{6}/)[0] })).resolves.toBeUndefined();
});

test("a refusal by the mail server is reported, and does not use up the day's export", async () => {
  const member = await seed.member();
  const caller = { uid: member.uid, profile: member };
  await expect(emailData({ mailer: mailerWith('wrong') }, caller)).rejects.toThrow("We couldn't send the e-mail.");

  await emailData({ mailer: mailerWith('p@ss') }, caller);

  const [attachment] = received.at(-1).attachments;
  expect(attachment.filename).toBe('seenroom.json');
  expect(JSON.parse(Buffer.from(attachment.content)).profile.handle).toBe(member.handle);
});
