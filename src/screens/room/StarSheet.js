import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isMuted } from '../../../domain/settings.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Sheet from '../../components/Sheet.js';
import Star from '../../components/Star.js';
import SwitchRow from '../../components/SwitchRow.js';
import useStores from '../../hooks/useStores.js';
import { SPACE } from '../../styles/theme.js';
import { dayAndTime } from '../../utils/dates.js';

const StarSheet = ({ place, color, onClose }) => {
  const { tracker, settings } = useStores();
  const muted = useStore(settings, (state) => isMuted(state.values, place));
  const [watchedAt, setWatchedAt] = useState(null);

  useEffect(() => {
    tracker.getState().readWatchedAt(place.episodeId).then(setWatchedAt, () => setWatchedAt(null));
  }, [tracker, place.episodeId]);

  return (
    <Sheet title="Your star" onClose={onClose}>
      <View style={styles.about}>
        <Star size={48} color={color} bright />
        <View style={styles.words}>
          <AppText variant="strong">{watchedAt ? `Watched ${dayAndTime(watchedAt, Date.now())}` : 'Watched'}</AppText>
          <AppText>The bright star in this sky is yours. The faint ones are the people you are reading.</AppText>
        </View>
      </View>
      <SwitchRow
        icon="bell-off-outline"
        label="Mute this room"
        detail="No notifications for replies here."
        value={muted}
        onChange={(mute) => settings.getState().setMuted(place, mute)}
      />
      <Button kind="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  about: { flexDirection: 'row', alignItems: 'center', gap: SPACE.inset, paddingVertical: 8 },
  words: { flex: 1, gap: 2 },
});

export default StarSheet;
