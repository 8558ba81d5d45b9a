import Row from './Row.js';

const CheckRow = ({ checked, onChange, ...props }) => (
  <Row
    role="checkbox"
    aria-checked={checked}
    icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    iconTone={checked ? 'accent' : 'muted'}
    onPress={() => onChange(!checked)}
    {...props}
  />
);

export default CheckRow;
