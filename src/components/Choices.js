import { StyleSheet, View } from 'react-native';
import PillButton from './PillButton.js';

// One choice among a few. `options` are `[value, label]` pairs.
const Choices = ({ label, options, value, onChoose }) => (
  <View role="radiogroup" aria-label={label} style={styles.choices}>
    {options.map(([option, text]) => (
      <PillButton key={text} label={text} chosen={option === value} onPress={() => onChoose(option)} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

export default Choices;
