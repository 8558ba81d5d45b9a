import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText.js';
import BackButton from '../../components/BackButton.js';
import Gradient from '../../components/Gradient.js';
import Sky from '../../components/Sky.js';
import Star from '../../components/Star.js';
import Touchable from '../../components/Touchable.js';
import useRoomName from '../../hooks/useRoomName.js';
import useViewer from '../../hooks/useViewer.js';
import { starOf } from '../../styles/stars.js';
import { COLORS, COLUMN, RADII, SPACE } from '../../styles/theme.js';
import StarSheet from './StarSheet.js';

// A small night sky: the viewer's star, and those of the authors on screen. A room that is not `open` has no stars.
const RoomHeader = ({ place, state, authorIds = [] }) => {
  const { name, episode } = useRoomName(place);
  const { uid } = useViewer();
  const { top } = useSafeAreaInsets();
  const [starOpen, setStarOpen] = useState(false);

  const open = state === 'open';
  const stars = [...new Set([uid, ...authorIds])].map((id) => starOf(id, place.episodeId));
  const [{ color }] = stars;

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Gradient from={COLORS.lagoon} to={COLORS.card} direction="slanted" />
      {open && <Sky stars={stars} brightId={uid} style={[styles.sky, { top: top + 4 }]} />}
      <View style={styles.line}>
        <BackButton />
        <View style={styles.words}>
          <AppText variant="detail" tone="body" numberOfLines={2}>{name}</AppText>
          <AppText variant="item" role="heading" numberOfLines={2}>
            {state === 'locked' ? 'Title hidden' : episode?.title ?? 'Room'}
          </AppText>
        </View>
        {open && (
          <Touchable aria-label="Your star" onPress={() => setStarOpen(true)} style={styles.mine}>
            <Star size={28} color={color} bright />
            <AppText variant="detail" maxFontSizeMultiplier={1.2} style={{ color }}>Your star</AppText>
          </Touchable>
        )}
      </View>
      {starOpen && <StarSheet place={place} color={color} onClose={() => setStarOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { overflow: 'hidden', borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  sky: { left: SPACE.gutter, right: SPACE.gutter + 12, height: 18 },
  line: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 36, paddingBottom: 14 },
  words: { flex: 1 },
  mine: { alignItems: 'center', minHeight: SPACE.touch },
});

export default RoomHeader;
