import { StyleSheet, View } from 'react-native';
import coverOf from '../styles/covers.js';
import { RADII } from '../styles/theme.js';
import AppText from './AppText.js';
import Gradient from './Gradient.js';

const Cover = ({ show, width }) => {
  const { from, to, initials } = coverOf(show);

  return (
    <View aria-hidden style={[styles.cover, { width, height: Math.round(width * 1.37) }]}>
      <Gradient from={from} to={to} direction="slanted" radius={RADII.cover} />
      <AppText variant="item" allowFontScaling={false} numberOfLines={1}>{initials}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', paddingLeft: 9, paddingBottom: 7 },
});

export default Cover;
