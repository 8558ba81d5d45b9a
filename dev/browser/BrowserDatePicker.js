import { useState } from 'react';
import SystemDialog from './SystemDialog.js';

const BrowserDatePicker = ({ open, value, onPick, onClose }) => {
  const [day, setDay] = useState(value ?? '');
  const [valid, setValid] = useState(value !== null);

  const type = ({ target }) => {
    setDay(target.value);
    setValid(target.validity.valid);
  };

  return open && (
    <SystemDialog title="Choose a date" buttons={{ Cancel: onClose, Done: () => (valid ? onPick(day) : onClose()) }}>
      <input type="date" aria-label="Date" autoFocus required max="9999-12-31" value={day} onChange={type} />
    </SystemDialog>
  );
};

export default BrowserDatePicker;
