import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Cover from '../../components/Cover.js';
import PillButton from '../../components/PillButton.js';
import ProgressLine from '../../components/ProgressLine.js';
import Touchable from '../../components/Touchable.js';
import { SPACE } from '../../styles/theme.js';
import { dotted, spoken } from '../../utils/wording.js';
import UpToDate from './UpToDate.js';

const FollowedCard = ({ show, progress, place, waiting, airs, count, news, openShow, next, room }) => (
  <Card onPress={openShow} style={styles.card}>
    <Cover show={show} width={64} />
    <View style={styles.body}>
      <View style={styles.line}>
        <Touchable wide aria-label={spoken(show.title, place, waiting)} onPress={openShow} style={styles.words}>
          <AppText variant="item" numberOfLines={2}>{show.title}</AppText>
          <AppText variant="detail">{dotted(place, waiting)}</AppText>
        </Touchable>
        {room && <PillButton large={false} dot={Boolean(news)} label={news ?? count} {...room} />}
      </View>
      <View style={[styles.line, styles.wrapping]}>
        {airs
          ? <AppText variant="detail" tone="body" style={styles.progress}>{airs}</AppText>
          : <ProgressLine progress={progress} style={styles.progress} />}
        {next ? <PillButton kind="accent" {...next} /> : <UpToDate progress={progress} />}
      </View>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  body: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 12 },
  wrapping: { flexWrap: 'wrap' },
  words: { flex: 1, gap: 2, minHeight: SPACE.touch },
  progress: { flexGrow: 1, minWidth: 24 },
});

export default FollowedCard;
