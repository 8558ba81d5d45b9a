import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { COLORS } from '../styles/theme.js';

const Icon = ({ name, size = 22, tone = 'muted' }) => (
  <MaterialDesignIcons name={name} size={size} color={COLORS[tone]} aria-hidden />
);

export default Icon;
