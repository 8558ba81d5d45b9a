import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Note from '../../components/Note.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import SectionLabel from '../../components/SectionLabel.js';
import Veil from '../../components/Veil.js';
import Waiting from '../../components/Waiting.js';
import useRequest from '../../hooks/useRequest.js';
import useStores from '../../hooks/useStores.js';
import useViewer from '../../hooks/useViewer.js';
import { authorName, dotted } from '../../utils/wording.js';
import AccountHistory from './AccountHistory.js';
import CaseReports from './CaseReports.js';
import useFeed from './useFeed.js';
import useUnwatchedVeil from './useUnwatchedVeil.js';
import VerdictForm from './VerdictForm.js';
import { verdictDone } from './verdicts.js';

const OWN_CASE = <Card><Note icon="scale-balance" text="This is about you, so another moderator decides." /></Card>;

const OpenCase = ({ item, ...form }) => {
  const { uid } = useViewer();
  const veil = useUnwatchedVeil(item);

  return (
    <>
      <Card style={styles.message}>
        <AppText variant="detail">{dotted(authorName(item), item.roomName)}</AppText>
        <Veil {...veil}><AppText tone="text">{item.text}</AppText></Veil>
      </Card>
      <CaseReports item={item} veil={veil} />
      <SectionLabel>Decision</SectionLabel>
      {item.reportedUserId === uid ? OWN_CASE : <VerdictForm {...form} />}
      <AccountHistory item={item} />
    </>
  );
};

const Case = ({ caseId, onNext }) => {
  const { moderation, toasts } = useStores();
  const { value: live, failure, start } = useFeed(moderation.getState().caseFeed, caseId);
  const deciding = useRequest();
  // A case leaves the database a moment before its decision is answered, and should not flicker meanwhile.
  const [decided, setDecided] = useState(null);
  const item = deciding.busy ? decided : live;

  const decide = (verdict) => {
    setDecided(item);
    deciding.run(async () => {
      await moderation.getState().decide(item, verdict);
      toasts.getState().show(`${verdictDone(verdict)}: ${authorName(item)}`);
      onNext();
    });
  };

  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      {item && <OpenCase item={item} busy={deciding.busy} failure={deciding.failure} onDecide={decide} />}
      {item === undefined && <Waiting what="this case" failure={failure} onRetry={start} />}
      {item === null && (
        <EmptyState
          icon="check-all"
          title="Already decided"
          text="This case has been closed. History shows who decided it, and how."
          action={{ label: 'Next case', onPress: onNext }}
        />
      )}
    </ScrollView>
  );
};

const CaseScreen = ({ route, navigation }) => {
  const { caseId } = route.params;
  const { moderation } = useStores();

  const openNext = () => {
    const next = moderation.getState().caseAfter(caseId);
    return next ? navigation.setParams({ caseId: next.id }) : navigation.goBack();
  };

  return (
    <Screen title="Case">
      <OfflineBanner text="Offline. Deciding needs a connection." />
      <Case key={caseId} caseId={caseId} onNext={openNext} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  message: { gap: 6 },
});

export default CaseScreen;
