import { z } from 'zod';
import mapBy from '../../../domain/mapBy.js';

// These bounds count only shows that the viewer does not track. Tracked ones are always kept.
const OTHER_SHOWS = 2000;
const OTHER_GUIDES = 50;

const SHOW = z.object({
  id: z.string(),
  title: z.string(),
  year: z.number().nullish(),
  network: z.string().nullish(),
  seasonCount: z.number(),
  rank: z.number(),
  revision: z.string(),
});
const GUIDE = z.object({
  revision: z.string().nullable(),
  episodes: z.array(z.object({
    id: z.string(),
    season: z.number(),
    number: z.number().nullable(),
    title: z.string(),
    airDate: z.string().nullish(),
    retired: z.boolean().optional(),
  })),
});

// The part of the catalogue that the phone holds. Shows are kept in the order they were last seen.
const createSavedCatalogue = (saved, isTracked) => {
  const shows = mapBy(saved.read('shows', z.array(SHOW)) ?? [], 'id');
  const guides = new Map();

  const surplus = (showIds, most) => showIds.filter((showId) => !isTracked(showId)).slice(0, -most);

  const dropGuide = (showId) => {
    guides.delete(showId);
    saved.remove(`guide/${showId}`);
  };

  return {
    shows: () => Object.fromEntries(shows),

    putShows: (seen) => {
      for (const show of seen) {
        const known = shows.get(show.id);
        shows.delete(show.id);
        shows.set(show.id, known?.revision === show.revision ? known : show);
      }
      for (const showId of surplus([...shows.keys()], OTHER_SHOWS)) {
        shows.delete(showId);
        dropGuide(showId);
      }
      saved.write('shows', [...shows.values()]);
    },

    // Read from storage on first use, so a launch pays only for the guides on screen.
    guide: (showId) => {
      if (!guides.has(showId)) {
        guides.set(showId, saved.read(`guide/${showId}`, GUIDE) ?? null);
      }
      return guides.get(showId);
    },

    putGuide: (showId, guide) => {
      guides.set(showId, guide);
      saved.write(`guide/${showId}`, guide);
      const withGuide = new Set(saved.namesAfter('guide/'));
      surplus([...shows.keys()].filter((id) => withGuide.has(id)), OTHER_GUIDES).forEach(dropGuide);
    },
  };
};

export default createSavedCatalogue;
