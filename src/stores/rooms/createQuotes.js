import { createStore } from 'zustand/vanilla';
import { IDS_PER_QUERY } from '../../../domain/ids.js';
import inChunks from '../../../domain/inChunks.js';
import mapBy from '../../../domain/mapBy.js';

// The messages that replies quote from outside the loaded stretch. They are live too, so a quote follows hiding.
const createQuotes = ({ services, episodeId, timeline, composer, savedParents, onFailure, onClose }) => {
  const store = createStore(() => ({ parents: mapBy(savedParents, 'id') }));
  const asked = new Set();

  const hear = (found) => store.setState(({ parents }) => ({ parents: mapBy([...parents.values(), ...found], 'id') }));

  const lookUpMissing = ({ messages, heard }) => {
    if (!heard) {
      return;
    }
    const loaded = new Set(messages.map(({ id }) => id));
    const missing = new Set([...messages, composer.getState().draft]
      .map(({ replyToId }) => replyToId)
      .filter((id) => id && !loaded.has(id) && !asked.has(id)));
    missing.forEach((id) => asked.add(id));
    for (const messageIds of inChunks([...missing], IDS_PER_QUERY)) {
      onClose(services.rooms.watchById({ episodeId, messageIds }, hear, onFailure));
    }
  };

  onClose(() => store.setState({ parents: new Map() }));
  onClose(timeline.subscribe((now, before) => now.messages !== before.messages && lookUpMissing(now)));
  return store;
};

export default createQuotes;
