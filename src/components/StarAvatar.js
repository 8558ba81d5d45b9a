import { StyleSheet, View } from 'react-native';
import { starOf } from '../styles/stars.js';
import { COLORS, RADII } from '../styles/theme.js';
import Star from './Star.js';

// The author's star in the message's room.
const StarAvatar = ({ message: { authorId, episodeId }, bright }) => (
  <View style={styles.avatar}>
    <Star size={18} color={starOf(authorId, episodeId).color} bright={bright} />
  </View>
);

const styles = StyleSheet.create({
  avatar: { alignSelf: 'flex-start', padding: 8, borderRadius: RADII.round, backgroundColor: COLORS.raised },
});

export default StarAvatar;
