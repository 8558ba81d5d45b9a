import { SECOND } from '../../../domain/durations.js';
import paths from '../../../domain/paths.js';
import { newStamp } from '../support/actions.js';
import { can, cannot, nobodyCan, only } from '../support/cases.js';
import { AN_ID, fieldCases, NOT_A_TEXT, NOT_AN_ID, NOT_NOW, ofLength } from '../support/fields.js';
import { ADA, owner } from '../support/people.js';
import { get, list, listGroup, remove, set, together } from '../support/requests.js';

const slotCases = (name, size) => {
  const slots = paths[name](ADA);
  const first = `${slots}/0`;
  const stamp = (slot) => set(`${slots}/${slot}`, newStamp('item'));
  const stampedAgo = (seconds) => ({
    given: () => ({ [first]: { ...newStamp('earlier'), at: new Date(Date.now() - seconds * SECOND) } }),
  });

  return [
    ...only([owner], `get one of the owner's ${name}`, get(first)),
    ...only([owner], `list the owner's ${name}`, list(slots)),
    ...nobodyCan(`query everyone's ${name}`, listGroup(name)),
    ...only([owner], `stamp an empty one of the ${name}`, stamp(0)),
    ...only([owner], `stamp one of the ${name} again after 60 seconds`, stamp(0), stampedAgo(60)),
    ...nobodyCan(`delete one of the ${name}`, remove(first), stampedAgo(60)),

    // The emulator's clock cannot be stopped, so this leaves a busy machine ten seconds to send the request.
    cannot(`stamp one of the ${name} again after 50 seconds`, stamp(0), stampedAgo(50)),
    cannot(`delete and stamp one of the ${name} in one commit`, together(remove(first), stamp(0)), stampedAgo(0)),

    can(`stamp ${name}/${size - 1}`, stamp(size - 1)),
    ...[size, 100, -1, '00', '01', '1.0', 'a'].map((slot) => cannot(`stamp ${name}/${slot}`, stamp(slot))),

    ...fieldCases(`a stamp in ${name}`, {
      valid: newStamp('item'),
      write: (data) => set(first, data),
      accepted: { episodeId: AN_ID, itemId: ofLength(270) },
      refused: { at: NOT_NOW, episodeId: NOT_AN_ID, itemId: { ...ofLength(271), ...NOT_A_TEXT } },
    }),
  ];
};

export default [...slotCases('postSlots', 10), ...slotCases('reactionSlots', 30)];
