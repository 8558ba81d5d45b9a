import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Input from './Input.js';
import Problem from './Problem.js';

const Field = ({ label, hint, error, ...props }) => (
  <View style={styles.field}>
    <AppText variant="label" aria-hidden>{label}</AppText>
    <Input aria-label={label} invalid={Boolean(error)} {...props} />
    {error ? <Problem text={error} /> : hint && <AppText variant="detail">{hint}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 8 },
});

export default Field;
