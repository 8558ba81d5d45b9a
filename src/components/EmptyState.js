import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACE } from '../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

// Stands where content would be, and says what to do next. `action` holds a Button's props.
const EmptyState = ({ icon, title, text, action, children }) => (
  <View style={styles.state}>
    <View style={styles.badge}>
      <Icon name={icon} size={32} tone="accent" />
    </View>
    <AppText variant="heading" role="heading" style={styles.centred}>{title}</AppText>
    {text && <AppText style={styles.centred}>{text}</AppText>}
    {action && <Button style={styles.action} {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: SPACE.section },
  badge: { marginBottom: 8, padding: SPACE.gutter, borderRadius: RADII.round, backgroundColor: COLORS.card },
  centred: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 200, marginTop: SPACE.inset },
});

export default EmptyState;
