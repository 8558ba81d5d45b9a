import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isDismissal, SANCTIONS } from '../../../domain/reports.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import CheckRow from '../../components/CheckRow.js';
import Choices from '../../components/Choices.js';
import Problem from '../../components/Problem.js';
import { SANCTION_WORDS, verdictOrder } from './verdicts.js';

const OPTIONS = SANCTIONS.map((sanction) => [sanction, SANCTION_WORDS[sanction].choice]);

// One button, which always says what it will do. With nothing chosen, that is to dismiss.
const VerdictForm = ({ busy, failure, onDecide }) => {
  const [hide, setHide] = useState(false);
  const [sanction, setSanction] = useState('none');
  const verdict = { hide, sanction };

  return (
    <Card rows style={styles.form}>
      <CheckRow label="Hide message" checked={hide} onChange={setHide} />
      <Choices label="Sanction" options={OPTIONS} value={sanction} onChoose={setSanction} />
      <Problem failure={failure} style={styles.spaced} />
      <Button
        kind={isDismissal(verdict) ? 'secondary' : 'primary'}
        label={isDismissal(verdict) ? 'Dismiss' : verdictOrder(verdict)}
        busy={busy}
        onPress={() => onDecide(verdict)}
        style={styles.spaced}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  form: { paddingBottom: 16 },
  spaced: { marginTop: 10 },
});

export default VerdictForm;
