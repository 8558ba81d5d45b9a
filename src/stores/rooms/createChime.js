import { SECOND } from '../../../domain/durations.js';

const QUIET_BETWEEN_BURSTS = 4 * SECOND;

// Returns a listener for arriving messages. It sounds at the start of a burst from other people, if sounds are on.
const createChime = ({ platform, settings, blocks, uid }, now = Date.now) => {
  let lastHeardAt = -Infinity;

  return (messages) => {
    if (!messages.some(({ authorId }) => authorId !== uid && !blocks.getState().blocked.has(authorId))) {
      return;
    }
    const startsBurst = now() - lastHeardAt >= QUIET_BETWEEN_BURSTS;
    lastHeardAt = now();
    if (startsBurst && settings.getState().values.soundsOn && platform.foreground.current()) {
      platform.sound.play();
    }
  };
};

export default createChime;
