import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentStyle } from '../../components/Screen.js';

// Room under the focused field for its error and the form's button.
const ABOVE_KEYBOARD = 120;

const FormScroll = ({ children }) => (
  <KeyboardAwareScrollView
    bottomOffset={ABOVE_KEYBOARD}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[useContentStyle(), styles.form]}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  form: { gap: 14 },
});

export default FormScroll;
