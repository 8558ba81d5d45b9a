import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Cover from '../../components/Cover.js';
import ProgressLine from '../../components/ProgressLine.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { dotted, showFacts } from '../../utils/wording.js';

const ShowSummary = ({ show, progress }) => (
  <View style={styles.summary}>
    <Cover show={show} width={76} />
    <View style={styles.words}>
      <AppText variant="heading" role="heading" numberOfLines={2}>{show.title}</AppText>
      <AppText variant="detail" numberOfLines={2}>
        {dotted(showFacts(show), progress && `${progress.watchedCount} of ${progress.total} watched`)}
      </AppText>
      {progress && <ProgressLine progress={progress} style={styles.progress} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  summary: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: SPACE.inset, marginBottom: 14 },
  words: { flex: 1, gap: 4 },
  progress: { marginTop: 8 },
});

export default ShowSummary;
