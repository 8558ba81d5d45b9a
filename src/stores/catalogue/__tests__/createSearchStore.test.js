import { createStore } from 'zustand/vanilla';
import { WEEK } from '../../../../domain/durations.js';
import createMemoryStorage from '../../../../test/support/createMemoryStorage.js';
import createSavedData from '../../createSavedData.js';
import createCatalogueStore from '../createCatalogueStore.js';
import createSearchStore from '../createSearchStore.js';

const show = (title) => ({ id: title, title, rank: 1, revision: '1', seasonCount: 1 });

const searchOver = (service) => {
  const context = {
    services: { catalogue: service },
    saved: createSavedData(createMemoryStorage(), 'ann'),
    connection: createStore(() => ({ connected: true })),
    tracker: createStore(() => ({ shows: {} })),
    onClose: () => {},
  };
  const store = createSearchStore({ ...context, catalogue: createCatalogueStore(context) });
  return async (text) => {
    if (text !== undefined) {
      store.getState().search(text);
    }
    await jest.runAllTimersAsync();
    return store.getState();
  };
};

beforeEach(() => jest.useFakeTimers());

test('a late answer to an earlier query never replaces the newer one', async () => {
  const answers = [];
  const search = searchOver({ readCandidates: () => new Promise((resolve) => answers.push(resolve)) });
  await search('harbour');
  await search('orbit');

  answers[1]([show('Orbit Motel')]);
  await search();
  answers[0]([show('Harbour Lights')]);

  expect(await search()).toMatchObject({ status: 'answered', results: [{ title: 'Orbit Motel' }] });
});

test('under two characters the popular shows are listed, and they are fetched once a week', async () => {
  const readPopular = jest.fn(async () => [show('Harbour Lights')]);
  const search = searchOver({ readPopular });

  await search('');
  expect(await search(' z ')).toMatchObject({ browsing: true, results: [{ title: 'Harbour Lights' }] });
  expect(readPopular).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(WEEK);
  await search('');
  expect(readPopular).toHaveBeenCalledTimes(2);
});
