import { StyleSheet, View } from 'react-native';
import countOf from '../../../domain/countOf.js';
import { PRIORITY_REASON, REASON_LABELS } from '../../../domain/reports.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Pill from '../../components/Pill.js';
import Problem from '../../components/Problem.js';
import SectionLabel from '../../components/SectionLabel.js';
import TextLink from '../../components/TextLink.js';
import Veil from '../../components/Veil.js';
import useStores from '../../hooks/useStores.js';
import { dayAndTime } from '../../utils/dates.js';
import { dotted } from '../../utils/wording.js';
import useFeed from './useFeed.js';

// Every reason with its count, and each note. Who reported is not shown: it should not sway the decision.
const CaseReports = ({ item, veil }) => {
  const { reportFeed } = useStores().moderation.getState();
  const { value: reports = [], hasMore, failure, loadMore } = useFeed(reportFeed, item.id);

  return (
    <>
      <SectionLabel>{countOf(item.reportCount, 'report')}</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.reasons}>
          {Object.entries(item.reasons).map(([reason, count]) => (
            <Pill
              key={reason}
              kind={reason === PRIORITY_REASON ? 'danger' : 'plain'}
              label={dotted(REASON_LABELS[reason], count > 1 && count)}
            />
          ))}
        </View>
        {reports.filter(({ note }) => note).map(({ id, reason, note, createdAt }) => (
          <View key={id}>
            <AppText variant="detail">{dotted(REASON_LABELS[reason], dayAndTime(createdAt, Date.now()))}</AppText>
            <Veil {...veil}><AppText>{note}</AppText></Veil>
          </View>
        ))}
        <Problem text={failure} />
        {hasMore && <TextLink label="Load more reports' notes" onPress={loadMore} />}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default CaseReports;
