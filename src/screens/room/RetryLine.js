import { StyleSheet, View } from 'react-native';
import Problem from '../../components/Problem.js';
import TextLink from '../../components/TextLink.js';

const RetryLine = ({ text, onRetry }) => (
  <View style={styles.line}>
    <Problem text={text} style={styles.problem} />
    <TextLink label="Retry" onPress={onRetry} />
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  problem: { flex: 1 },
});

export default RetryLine;
