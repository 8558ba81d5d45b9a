import { z } from 'zod';
import { roomKey, roomOfKey } from '../../../domain/ids.js';

const MOST_COPIES = 20;
const MOST_DRAFTS = 200;

const MESSAGE = z.object({
  id: z.string(),
  episodeId: z.string(),
  authorId: z.string(),
  authorHandle: z.string().optional(),
  authorAhead: z.boolean(),
  text: z.string(),
  replyToId: z.string().nullable(),
  createdAt: z.number(),
  hidden: z.boolean().optional(),
  erased: z.boolean().optional(),
  veiled: z.boolean().optional(),
  reactionCounts: z.record(z.string(), z.number()).optional(),
});
const COPY = z.object({
  messages: z.array(MESSAGE),
  parents: z.array(MESSAGE),
  reactions: z.object({
    reactors: z.record(z.string(), z.array(z.string())),
    userIds: z.array(z.string()),
    // JSON has no Infinity.
    knownFrom: z.number().nullable().transform((from) => from ?? Infinity),
  }),
});
const POST = MESSAGE.extend({ failure: z.string().nullish() });
const UNSENT = z.object({
  draft: z.object({ text: z.string(), replyToId: z.string().nullable(), failed: POST.nullable() }),
  outgoing: z.array(POST),
});

const NO_COPY = { messages: [], parents: [], reactions: { reactors: {}, userIds: [], knownFrom: Infinity } };

// One value per room under `folder`, for the `most` rooms last written to.
const createShelf = (saved, folder, schema, most) => {
  const nameOf = (room) => folder + roomKey(room);
  const rooms = () => saved.namesAfter(folder).map(roomOfKey);
  const remove = (room) => saved.remove(nameOf(room));
  let lastWritten = null;

  const trim = () => {
    const all = rooms();
    const savedAt = (room) => saved.read(nameOf(room), z.object({ savedAt: z.number() }))?.savedAt ?? 0;
    if (all.length > most) {
      const dated = all.map((room) => ({ room, at: savedAt(room) })).sort((a, b) => b.at - a.at);
      dated.slice(most).forEach(({ room }) => remove(room));
    }
  };

  return {
    rooms,
    remove,
    read: (room) => saved.read(nameOf(room), schema),
    write: (room, value) => {
      saved.write(nameOf(room), { ...value, savedAt: Date.now() });
      if (lastWritten !== nameOf(room)) {
        lastWritten = nameOf(room);
        trim();
      }
    },
  };
};

// What the phone keeps of rooms: a copy of the recent ones, and whatever the viewer has written and not yet sent.
const createSavedRooms = (saved) => {
  const copies = createShelf(saved, 'room/', COPY, MOST_COPIES);
  const drafts = createShelf(saved, 'unsent/', UNSENT, MOST_DRAFTS);

  const writeCopy = (room, { messages, parents, reactions }, blocked) => {
    const isAllowed = ({ authorId }) => !blocked.has(authorId);
    copies.write(room, { messages: messages.filter(isAllowed), parents: parents.filter(isAllowed), reactions });
  };

  return {
    readCopy: (room) => copies.read(room) ?? NO_COPY,
    writeCopy,

    readUnsent: drafts.read,
    writeUnsent: (room, unsent) => {
      const isEmpty = unsent.draft.text === '' && !unsent.draft.replyToId && unsent.outgoing.length === 0;
      return isEmpty ? drafts.remove(room) : drafts.write(room, unsent);
    },

    purge: (isLocked) => [copies, drafts].forEach((shelf) => shelf.rooms().filter(isLocked).forEach(shelf.remove)),

    removeAuthors: (blocked) => copies.rooms().forEach((room) => {
      const copy = copies.read(room) ?? NO_COPY;
      if ([...copy.messages, ...copy.parents].some(({ authorId }) => blocked.has(authorId))) {
        writeCopy(room, copy, blocked);
      }
    }),
  };
};

export default createSavedRooms;
