import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import useAnnouncement from '../hooks/useAnnouncement.js';
import useStores from '../hooks/useStores.js';
import { COLORS, COLUMN, RADII, SPACE } from '../styles/theme.js';
import Note from './Note.js';

// Shows only while the server is out of reach.
const OfflineBanner = ({ text, style }) => {
  const connected = useStore(useStores().connection, (state) => state.connected);
  useAnnouncement(useIsFocused() && !connected && text);

  return !connected && (
    <View style={[COLUMN, style]}>
      <Note role="status" icon="cloud-off-outline" tone="body" text={text} style={styles.banner} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    marginBottom: SPACE.cards,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.field,
    backgroundColor: COLORS.raised,
  },
});

export default OfflineBanner;
