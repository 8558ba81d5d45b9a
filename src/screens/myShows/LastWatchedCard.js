import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Gradient from '../../components/Gradient.js';
import Note from '../../components/Note.js';
import ProgressLine from '../../components/ProgressLine.js';
import Sky from '../../components/Sky.js';
import Touchable from '../../components/Touchable.js';
import { scatterStars } from '../../styles/stars.js';
import { COLORS, RADII, SPACE } from '../../styles/theme.js';
import { dotted, spoken } from '../../utils/wording.js';
import UpToDate from './UpToDate.js';

const LastWatchedCard = ({ show, progress, place, waiting, airs, news, openShow, next, room }) => (
  <Card onPress={openShow} style={styles.card}>
    <Gradient from={COLORS.lagoon} to={COLORS.card} direction="slanted" radius={RADII.card} />
    <Sky stars={scatterStars(show.id, 11)} style={styles.sky} />
    <Touchable wide aria-label={spoken(show.title, place, 'last watched')} onPress={openShow} style={styles.words}>
      <AppText variant="label" tone="body">Last watched</AppText>
      <AppText variant="heading" numberOfLines={2}>{show.title}</AppText>
      <AppText variant="detail" tone="body" numberOfLines={2}>{dotted(place, progress.furthest.title)}</AppText>
    </Touchable>
    <ProgressLine progress={progress} />
    <View style={styles.actions}>
      {next ? <Button {...next} style={styles.action} /> : <UpToDate progress={progress} style={styles.action} />}
      {room && <Button kind="secondary" label={news ?? 'Room'} {...room} style={styles.action} />}
    </View>
    {airs && <Note icon="calendar-blank-outline" tone="body" text={airs} />}
    {waiting && <Note icon="clock-outline" tone="body" text={waiting} />}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACE.inset, padding: SPACE.gutter },
  sky: { top: 10, right: SPACE.section, width: '40%', height: 26 },
  words: { gap: 5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.cards },
  action: { flexGrow: 1, minWidth: '40%' },
});

export default LastWatchedCard;
