import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, COLUMN, SPACE } from '../styles/theme.js';
import AppText from './AppText.js';
import BackButton from './BackButton.js';

// The `contentContainerStyle` of whatever scrolls in a screen: a readable column that ends clear of the home bar.
export const useContentStyle = () => [styles.content, { paddingBottom: useSafeAreaInsets().bottom + SPACE.section }];

const Screen = ({ title, back = true, actions, children }) => (
  <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
    <View style={styles.header}>
      {back && <BackButton />}
      {title && <AppText variant="screen" role="heading" style={[styles.title, back && styles.after]}>{title}</AppText>}
      {actions}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SPACE.touch + 28,
    paddingTop: SPACE.inset,
    paddingBottom: 12,
  },
  title: { flex: 1 },
  after: { marginLeft: 12 },
  content: { ...COLUMN, flexGrow: 1 },
});

export default Screen;
