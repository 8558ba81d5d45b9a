import { StyleSheet } from 'react-native';
import { SPACE } from '../styles/theme.js';
import AppText from './AppText.js';

const SectionLabel = (props) => <AppText variant="label" role="heading" style={styles.label} {...props} />;

const styles = StyleSheet.create({
  label: { marginTop: SPACE.section - SPACE.cards, marginBottom: SPACE.cards },
});

export default SectionLabel;
