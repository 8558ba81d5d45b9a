import { StyleSheet } from 'react-native';
import Note from '../../components/Note.js';
import { SPACE } from '../../styles/theme.js';

// Stands where the Next button would.
const UpToDate = ({ progress, style }) => (
  <Note
    icon={progress.total > 0 ? 'check' : 'calendar-blank-outline'}
    iconTone="accent"
    tone="body"
    text={progress.total > 0 ? 'Up to date' : 'No episodes yet'}
    style={[styles.note, style]}
  />
);

const styles = StyleSheet.create({
  note: { minHeight: SPACE.touch },
});

export default UpToDate;
