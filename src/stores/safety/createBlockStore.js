import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import createMirror from '../createMirror.js';
import createOutbox from '../createOutbox.js';

const BLOCK = z.object({ blockedId: z.string(), blockedHandle: z.string().nullable() });
const CHANGE = BLOCK.extend({ kind: z.enum(['block', 'unblock']) });

// `blocked` maps each blocked id to its handle. Nobody's messages may be shown until `ready`.
const createBlockStore = (context) => {
  const { services: { blocks: service }, connection, toasts, onClose } = context;
  const onChange = () => store.setState(snapshot());

  const confirmed = createMirror(context, {
    name: 'blocks',
    schema: BLOCK,
    key: 'blockedId',
    watch: service.watch,
    read: service.read,
    onChange,
  });
  const outbox = createOutbox(context, {
    name: 'blockChanges',
    schema: CHANGE,
    send: async (change) => {
      await service[change.kind](change);
      await confirmed.catchUp(change.blockedId);
    },
    onChange,
    onRefused: ({ kind }) => toasts.getState().show(`That person couldn't be ${kind}ed.`),
  });

  // The saved list may lack a block made on another device, so it serves only while the server is out of reach.
  const isReady = () => confirmed.isHeard() || (confirmed.isLoaded() && !connection.getState().connected);

  const snapshot = () => {
    const blocked = new Map();
    for (const { kind, blockedId, blockedHandle } of [...confirmed.records().values(), ...outbox.changes()]) {
      if (kind === 'unblock') {
        blocked.delete(blockedId);
      } else {
        blocked.set(blockedId, blockedHandle);
      }
    }
    return { blocked, unsynced: outbox.changes().length, ...(isReady() && { ready: true }) };
  };

  const store = createStore(() => ({
    ready: false,
    ...snapshot(),
    block: (blockedId, blockedHandle = null) => outbox.add({ kind: 'block', blockedId, blockedHandle }),
    unblock: (blockedId) => outbox.add({ kind: 'unblock', blockedId, blockedHandle: null }),
  }));

  onClose(connection.subscribe(() => store.getState().ready || onChange()));
  return store;
};

export default createBlockStore;
