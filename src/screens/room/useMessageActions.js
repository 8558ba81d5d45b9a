import { useEffect, useMemo, useState } from 'react';
import useStores from '../../hooks/useStores.js';
import { failureText } from '../../utils/failures.js';
import { suspensionLine } from './useCanPost.js';

// What a row can do. `actions` never changes, so rows are not drawn again on its account.
const useMessageActions = (room, openAtId) => {
  const { session, toasts } = useStores();
  const [selectedId, setSelectedId] = useState(null);
  const [menuFor, setMenuFor] = useState(null);
  const [sought, setSought] = useState(null);

  const actions = useMemo(() => ({
    select: (id) => setSelectedId((before) => (before === id ? null : id)),
    openMenu: setMenuFor,
    retry: room.composer.getState().retry,

    react: (message, emoji) => {
      const suspension = suspensionLine(session.getState().profile, Date.now());
      return suspension ? toasts.getState().show(suspension) : room.reactions.getState().toggle(message, emoji);
    },

    goTo: (id) => room.reach(id).then(() => {
      setSelectedId(id);
      setSought({ id });
    }, (failure) => toasts.getState().show(failureText(failure))),
  }), [room, session, toasts]);

  useEffect(() => {
    if (openAtId) {
      actions.goTo(openAtId);
    }
  }, [actions, openAtId]);

  return { actions, selectedId, setSelectedId, menuFor, sought };
};

export default useMessageActions;
