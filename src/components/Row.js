import { StyleSheet, View } from 'react-native';
import { SPACE } from '../styles/theme.js';
import { spoken } from '../utils/wording.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

// A line of a menu or of Settings. With `onPress` it is one button; `children` sit at its end.
const Row = ({ icon, iconTone, label, detail, danger = false, opens = false, onPress, children, ...props }) => {
  const content = (
    <>
      <Icon name={icon} tone={danger ? 'danger' : iconTone} />
      <View style={styles.words}>
        <AppText tone={danger ? 'danger' : 'text'}>{label}</AppText>
        {detail && <AppText variant="detail">{detail}</AppText>}
      </View>
      {children}
      {opens && <Icon name="chevron-right" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable wide aria-label={spoken(label, detail)} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: SPACE.control, paddingVertical: 6 },
  words: { flex: 1 },
});

export default Row;
