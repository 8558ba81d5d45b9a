import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import SystemDialog from './SystemDialog.js';

// What the phone's system would draw: the permission prompt, its settings, the review sheet and notifications.
const SystemLayer = ({ platform: { pushChannel: { system }, storeReview: { sheet }, foreground } }) => {
  const { answerPrompt, settingsOpened, tray, tap } = useStore(system);
  const reviewing = useSyncExternalStore(sheet.subscribe, sheet.current);
  const push = tray.at(-1);

  const leaveSettings = (permission) => () => {
    foreground.set(false);
    system.setState({ permission, settingsOpened: false });
    foreground.set(true);
  };

  return (
    <>
      {answerPrompt && (
        <SystemDialog
          title="Allow Seenroom to send you notifications?"
          buttons={{ "Don't allow": () => answerPrompt('denied'), Allow: () => answerPrompt('granted') }}
        />
      )}
      {settingsOpened && (
        <SystemDialog
          title="System settings: notifications"
          buttons={{ 'Keep off': leaveSettings('denied'), 'Turn on': leaveSettings('granted') }}
        />
      )}
      {reviewing && (
        <SystemDialog title="Enjoying Seenroom?" buttons={{ 'Not now': () => sheet.set(false) }}>
          <p>On a phone, this is the store’s review sheet.</p>
        </SystemDialog>
      )}
      {push && createPortal(
        <div className="notification">
          <button onClick={() => tap(push)}><strong>{push.title}</strong> {push.body}</button>
          <button aria-label="Dismiss notifications" onClick={() => system.setState({ tray: [] })}>✕</button>
        </div>,
        document.getElementById('system'),
      )}
    </>
  );
};

export default SystemLayer;
