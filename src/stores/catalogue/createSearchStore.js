import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { WEEK } from '../../../domain/durations.js';
import { byPopularity, MIN_QUERY_LENGTH, parseQuery, rankMatches } from '../../../domain/search.js';

const POPULAR_COUNT = 200;
const MOST_RESULTS = 40;
const TYPING_PAUSE_MS = 120;

// The saved catalogue answers at once, and the server's finds are then ranked in with it.
// `status` is `asking` the server, `answered`, or `unanswered` if the results are only what the phone had.
const createSearchStore = ({ services, saved, catalogue, onClose }) => {
  let latestAsk = null;
  let pause;

  const onPhone = () => Object.values(catalogue.getState().shows);

  const refreshPopular = async () => {
    catalogue.getState().remember(await services.catalogue.readPopular(POPULAR_COUNT));
    saved.write('popularFetchedAt', Date.now());
  };

  const browse = () => {
    const list = () => onPhone().sort(byPopularity).slice(0, POPULAR_COUNT);
    const fresh = saved.read('popularFetchedAt', z.number()) > Date.now() - WEEK && list().length > 0;
    return { browsing: true, list, fetch: fresh ? null : refreshPopular };
  };

  const lookUp = (query) => ({
    browsing: false,
    list: () => rankMatches(onPhone(), query).slice(0, MOST_RESULTS),
    fetch: query.phrase && (async () => catalogue.getState().remember(await services.catalogue.readCandidates(query))),
  });

  onClose(() => clearTimeout(pause));

  return createStore((set) => ({
    results: [],
    browsing: true,
    status: 'asking',

    search: (text) => {
      const ask = text.trim().length < MIN_QUERY_LENGTH ? browse() : lookUp(parseQuery(text));
      const show = (status) => ask === latestAsk && set({ status, browsing: ask.browsing, results: ask.list() });
      latestAsk = ask;
      clearTimeout(pause);
      show(ask.fetch ? 'asking' : 'answered');
      if (ask.fetch) {
        pause = setTimeout(() => ask.fetch().then(() => show('answered'), () => show('unanswered')), TYPING_PAUSE_MS);
      }
    },
  }));
};

export default createSearchStore;
