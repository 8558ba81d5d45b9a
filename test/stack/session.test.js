import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed from '../support/seed.js';

test('a member who relaunches offline is still a member', async () => {
  const member = await seed.member();
  const first = await launchApp(member);
  await first.kill();
  first.platform.connectivity.set(false);

  const second = await launchApp(member, { platform: first.platform });

  expect(second.state('session')).toMatchObject({ stage: 'member', profile: { handle: member.handle } });
});

test('signing out leaves nothing of the account on the phone', async () => {
  const member = await seed.member();
  const show = await seed.show();
  await seed.marks(member, show, show.episodes.slice(0, 2));
  const app = await launchApp(member);
  expect(app.platform.storage.dump()).toContain(member.uid);

  await app.state('session').signOut();

  await eventually(() => expect(app.state('session').stage).toBe('signedOut'));
  expect(app.platform.storage.dump()).not.toContain(member.uid);
});
