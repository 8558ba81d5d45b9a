import createSavedData from '../createSavedData.js';
import { readRoomOnScreen } from '../rooms/roomOnScreen.js';
import { readSavedProfile } from '../session/savedProfile.js';

// An entry starts this before the app, since a push can wake the phone with no screen and no stores.
// A push shows only if its account is the one signed in, which covers a sign-out that could not reach the server.
const relayPushes = ({ pushChannel, storage, foreground }) => pushChannel.onMessage(async (push) => {
  const saved = createSavedData(storage, push.userId);
  const alreadyInView = foreground.current() && readRoomOnScreen(saved) === push.episodeId;
  if (readSavedProfile(saved) && !alreadyInView) {
    await pushChannel.showLocal(push);
  }
});

export default relayPushes;
