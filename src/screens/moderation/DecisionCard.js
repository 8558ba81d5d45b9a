import { StyleSheet, View } from 'react-native';
import { mainReason, REASON_LABELS } from '../../../domain/reports.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Note from '../../components/Note.js';
import PillButton from '../../components/PillButton.js';
import Problem from '../../components/Problem.js';
import Veil from '../../components/Veil.js';
import useRequest from '../../hooks/useRequest.js';
import useStores from '../../hooks/useStores.js';
import { dayAndTime } from '../../utils/dates.js';
import { authorName, dotted } from '../../utils/wording.js';
import useUnwatchedVeil from './useUnwatchedVeil.js';
import { SANCTION_WORDS, verdictDone } from './verdicts.js';

const DecisionCard = ({ decision }) => {
  const { reverse } = useStores().moderation.getState();
  const veil = useUnwatchedVeil(decision);
  const { run, busy, failure } = useRequest();

  const reversible = [
    { part: 'hide', label: decision.hide && 'Restore message', done: 'Restored' },
    { part: 'sanction', label: SANCTION_WORDS[decision.sanction].undo, done: 'Sanction reversed' },
  ].filter(({ label }) => label);

  const renderReversal = ({ part, label, done }) => {
    const reversal = decision.reversals?.[part];
    const onPress = () => run(() => reverse(decision, part));
    return reversal
      ? <Note key={part} icon="undo" text={`${done} by ${reversal.handle}`} />
      : <PillButton key={part} kind="accent" label={label} disabled={busy} onPress={onPress} />;
  };

  return (
    <Card style={styles.card}>
      <AppText variant="strong">{verdictDone(decision)}</AppText>
      <Veil {...veil}><AppText numberOfLines={4}>{decision.text}</AppText></Veil>
      <AppText variant="detail">
        {dotted(authorName(decision), decision.roomName, REASON_LABELS[mainReason(decision.reasons)])}
        {`\nBy ${decision.reviewerHandle}, ${dayAndTime(decision.reviewedAt, Date.now())}`}
      </AppText>
      {reversible.length > 0 && <View style={styles.reversals}>{reversible.map(renderReversal)}</View>}
      <Problem failure={failure} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  reversals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
});

export default DecisionCard;
