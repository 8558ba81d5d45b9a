import { z } from 'zod';
import mapBy from '../../domain/mapBy.js';

// The member's records in one collection as the server last confirmed them, saved on the phone and keyed by `key`.
const createMirror = ({ saved, onClose }, { name, schema, key, watch, read, onChange }) => {
  const stored = saved.read(name, z.array(schema));
  let records = mapBy(stored ?? [], key);
  let heard = false;

  const replace = (list) => {
    records = mapBy(list, key);
    saved.write(name, list);
    onChange();
  };
  const put = (id, record) => replace([...new Map(records).set(id, record).values()].filter(Boolean));

  onClose(watch((list) => {
    heard = true;
    replace(list);
  }));

  return {
    records: () => records,
    isLoaded: () => heard || stored !== undefined,
    isHeard: () => heard,
    put,

    // The listener may lag behind a write's answer. Reading the record back closes that gap,
    // so a change that leaves the outbox does not flip back for a moment.
    catchUp: async (id) => put(id, await read(id)),
  };
};

export default createMirror;
