import { StyleSheet } from 'react-native';
import useRequest from '../hooks/useRequest.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Problem from './Problem.js';
import Sheet from './Sheet.js';

// Stays open, with the reason, if `onConfirm` fails.
const ConfirmSheet = ({ title, text, confirmLabel, onConfirm, onClose }) => {
  const { run, busy, failure } = useRequest();

  const confirm = () => run(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText style={styles.text}>{text}</AppText>
      <Problem failure={failure} />
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={confirm} />
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  text: { marginBottom: 8 },
});

export default ConfirmSheet;
