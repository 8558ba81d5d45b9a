import randomId from '../../src/utils/randomId.js';
import eventually from '../support/eventually.js';
import launchApp from '../support/launchApp.js';
import seed, { times } from '../support/seed.js';

const titlesFor = async (app, text, status = 'answered') => {
  app.state('search').search(text);
  await eventually(() => expect(app.state('search').status).toBe(status));
  return app.state('search').results.map(({ title }) => title);
};

test('an unpopular exact title comes before thirty popular ones that start the same way', async () => {
  const word = `w${randomId().slice(0, 8)}`;
  await Promise.all([
    seed.show({ title: word, rank: 0 }),
    ...times(30, (rank) => seed.show({ title: `${word} ${rank}`, rank, seasons: [] })),
  ]);
  const titles = await titlesFor(await launchApp(await seed.member()), word.toUpperCase());
  expect(titles.slice(0, 3)).toEqual([word, `${word} 29`, `${word} 28`]);
});

test('words in any order find a show, which is then found offline after a restart', async () => {
  const word = `w${randomId().slice(0, 8)}`;
  const { title } = await seed.show({ title: `The Café of ${word}` });
  const app = await launchApp(await seed.member());
  expect(await titlesFor(app, `${word} cafe`)).toEqual([title]);

  app.setOnline(false);

  expect(await titlesFor(await app.relaunch(), word, 'unanswered')).toEqual([title]);
});
