import { createPortal } from 'react-dom';

// Looks like something the phone's system draws over the app.
const SystemDialog = ({ title, buttons, children }) => createPortal(
  <div className="system-scrim">
    <div role="dialog" aria-label={title} className="system-dialog">
      <strong>{title}</strong>
      {children}
      <div className="buttons">
        {Object.entries(buttons).map(([label, onClick]) => <button key={label} onClick={onClick}>{label}</button>)}
      </div>
    </div>
  </div>,
  document.getElementById('system'),
);

export default SystemDialog;
