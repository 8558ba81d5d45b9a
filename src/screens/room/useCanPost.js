import { useStore } from 'zustand';
import { isSuspended } from '../../../domain/sanctions.js';
import useNow from '../../hooks/useNow.js';
import useStores from '../../hooks/useStores.js';
import { dayAndTime } from '../../utils/dates.js';

export const suspensionLine = (profile, now) => {
  if (!profile || !isSuspended(profile, now)) {
    return null;
  }
  const { suspendedUntil } = profile;
  return `Posting suspended until ${suspendedUntil === null ? 'further notice' : dayAndTime(suspendedUntil, now)}`;
};

// Whether the viewer can post and react just now, with the line to show if a suspension is why not.
const useCanPost = () => {
  const { session, connection } = useStores();
  const profile = useStore(session, (state) => state.profile);
  const connected = useStore(connection, (state) => state.connected);
  const suspension = suspensionLine(profile, useNow(profile?.suspendedUntil));

  return { canPost: connected && !suspension, suspension };
};

export default useCanPost;
