import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MAX_NOTE_LENGTH, REASON_LABELS } from '../../../domain/reports.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Choices from '../../components/Choices.js';
import Field from '../../components/Field.js';
import Problem from '../../components/Problem.js';
import Sheet from '../../components/Sheet.js';
import usePlatform from '../../hooks/usePlatform.js';
import useRequest from '../../hooks/useRequest.js';
import useStores from '../../hooks/useStores.js';
import { reportDraftFor } from '../../stores/safety/createReportStore.js';
import { authorName } from '../../utils/wording.js';

const ReportForm = ({ message, onSent }) => {
  const { reports } = useStores();
  const { SheetTextInput } = usePlatform();
  const { run, busy, failure } = useRequest();
  const { reason, note } = useStore(reports, (state) => reportDraftFor(state, message));
  const edit = (field) => (value) => reports.getState().edit(message, { [field]: value });

  const { length } = note.trim();
  const tooLong = length > MAX_NOTE_LENGTH;
  const counter = `${length} / ${MAX_NOTE_LENGTH}`;

  const send = () => run(async () => {
    await reports.getState().send(message);
    onSent();
  });

  return (
    <>
      <AppText>{`A moderator will read it. ${authorName(message)} won't be told who reported them.`}</AppText>
      <Choices label="Reason" options={Object.entries(REASON_LABELS)} value={reason} onChoose={edit('reason')} />
      <Field
        as={SheetTextInput}
        multiline
        label="Note (optional)"
        hint={counter}
        error={tooLong && `Too long: ${counter}`}
        value={note}
        onChangeText={edit('note')}
        inputStyle={styles.note}
      />
      <Problem failure={failure} />
      <Button label="Send report" busy={busy} disabled={!reason || tooLong} onPress={send} />
    </>
  );
};

const ReportSheet = ({ onClose, ...props }) => (
  <Sheet title="Report this message" onClose={onClose}>
    <ReportForm {...props} />
    <Button kind="quiet" label="Cancel" onPress={onClose} />
  </Sheet>
);

const styles = StyleSheet.create({
  note: { height: 84, paddingTop: 12, textAlignVertical: 'top' },
});

export default ReportSheet;
