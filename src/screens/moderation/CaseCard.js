import { StyleSheet, View } from 'react-native';
import countOf from '../../../domain/countOf.js';
import { mainReason, REASON_LABELS } from '../../../domain/reports.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Pill from '../../components/Pill.js';
import Touchable from '../../components/Touchable.js';
import Veil from '../../components/Veil.js';
import { ageOf } from '../../utils/dates.js';
import { authorName, dotted, spoken } from '../../utils/wording.js';
import useUnwatchedVeil from './useUnwatchedVeil.js';
import { recordOf } from './verdicts.js';

const CaseCard = ({ item, now, onOpen }) => {
  const veil = useUnwatchedVeil(item);
  const reason = REASON_LABELS[mainReason(item.reasons)];
  const reports = countOf(item.reportCount, 'report');

  return (
    <Card onPress={onOpen} style={styles.card}>
      <Touchable wide aria-label={spoken(`Case about ${authorName(item)}`, reason, reports)} onPress={onOpen}>
        <View style={styles.heading}>
          <Pill kind={item.priority ? 'danger' : 'plain'} label={reason} />
          <AppText variant="detail" style={styles.reports}>{reports}</AppText>
          <AppText variant="detail">{ageOf(item.openedAt, now)}</AppText>
        </View>
      </Touchable>
      <Veil {...veil}><AppText numberOfLines={2}>{item.text}</AppText></Veil>
      <AppText variant="detail">{dotted(authorName(item), item.roomName, recordOf(item))}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  reports: { flexGrow: 1 },
});

export default CaseCard;
