import { z } from 'zod';
import { SECOND } from '../../domain/durations.js';
import { Outage } from '../utils/failures.js';
import randomId from '../utils/randomId.js';
import { onResume } from './createConnectionStore.js';

const RETRY_DELAYS = [1, 2, 5, 10, 30].map((seconds) => seconds * SECOND);

// `sent` means that the server may have the change, whether or not it has answered.
const ENVELOPE = { id: z.string(), at: z.number(), sent: z.boolean() };

// Changes that wait, in order and across restarts, until `send` gets them to the server.
// An outage keeps the first in place to be sent again; a refusal drops it and moves on.
const createOutbox = ({ saved, connection, onClose }, { name, schema, send, onChange, onRefused }) => {
  const readable = z.array(schema.extend(ENVELOPE).nullable().catch(null));
  let changes = (saved.read(name, readable) ?? []).filter(Boolean);
  let sending = false;
  let closed = false;
  let outages = 0;
  let retryTimer;

  const replace = (next) => {
    changes = next;
    saved.write(name, changes);
    onChange();
  };
  const remove = (test) => replace(changes.filter((change) => !test(change)));
  const amend = (id, fields) => replace(changes.map((each) => (each.id === id ? { ...each, ...fields } : each)));

  const sendFirst = async () => {
    const [change] = changes;
    amend(change.id, { sent: true });
    const failure = await send(change).then(() => null, (error) => error);
    if (closed || failure instanceof Outage) {
      return false;
    }
    remove(({ id }) => id === change.id);
    if (failure) {
      onRefused(change, failure);
    }
    return true;
  };

  const flush = async () => {
    if (sending || closed || changes.length === 0 || !connection.getState().connected) {
      return;
    }
    clearTimeout(retryTimer);
    sending = true;
    const answered = await sendFirst();
    sending = false;
    outages = answered ? 0 : Math.min(outages + 1, RETRY_DELAYS.length);
    if (answered) {
      flush();
    } else if (!closed) {
      connection.getState().checkLine();
      retryTimer = setTimeout(flush, RETRY_DELAYS[outages - 1]);
    }
  };

  retryTimer = setTimeout(flush);
  onClose(onResume(connection, flush));
  onClose(() => {
    closed = true;
    clearTimeout(retryTimer);
  });

  return {
    changes: () => changes,
    amend,
    remove,
    add: (fields) => {
      const change = { ...fields, id: randomId(), at: Date.now(), sent: false };
      replace([...changes, change]);
      flush();
      return change;
    },
  };
};

export default createOutbox;
