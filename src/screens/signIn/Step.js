import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import RoundButton from '../../components/RoundButton.js';
import Screen from '../../components/Screen.js';
import useStores from '../../hooks/useStores.js';
import FormScroll from './FormScroll.js';

// One step of signing in. The way back from the `first` step after the address was taken is to sign out again.
const Step = ({ title, lead, first = false, children }) => {
  const { session } = useStores();
  const leave = first && (
    <RoundButton icon="close" label="Use another address" onPress={() => session.getState().signOut()} />
  );

  return (
    <Screen back={!first} actions={leave}>
      <FormScroll>
        <AppText variant="screen" role="heading" style={styles.title}>{title}</AppText>
        <AppText style={styles.lead}>{lead}</AppText>
        {children}
      </FormScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: 12 },
  lead: { marginTop: -6, marginBottom: 12 },
});

export default Step;
