import { format } from 'date-fns/format';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { COLORS } from '../styles/theme.js';

// The system's picker deals in instants. It is held to UTC, so that a day is the same day wherever the phone is.
const instantOf = (day) => new Date(`${day}T12:00:00Z`);
const dayOf = (instant) => instant.toISOString().slice(0, 10);

// `value` and what `onPick` receives are `YYYY-MM-DD`.
const DatePicker = ({ open, value, onPick, onClose }) => (
  <DateTimePickerModal
    mode="date"
    timeZoneName="UTC"
    startOnYearSelection
    buttonTextColorIOS={COLORS.accent}
    isVisible={open}
    date={instantOf(value ?? format(Date.now(), 'yyyy-MM-dd'))}
    onConfirm={(instant) => onPick(dayOf(instant))}
    onCancel={onClose}
  />
);

export default DatePicker;
