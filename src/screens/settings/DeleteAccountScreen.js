import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DELETED_AUTHOR } from '../../../domain/account.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import CheckRow from '../../components/CheckRow.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import SectionLabel from '../../components/SectionLabel.js';
import useStores from '../../hooks/useStores.js';

const DeleteAccountScreen = () => {
  const { account } = useStores();
  const [erasePosts, setErasePosts] = useState(false);
  const [confirming, setConfirming] = useState(false);

  return (
    <Screen title="Delete account">
      <OfflineBanner text="Offline. Deleting needs a connection." />
      <ScrollView contentContainerStyle={useContentStyle()}>
        <SectionLabel>What goes</SectionLabel>
        <Card>
          <AppText>
            Your sign-in, e-mail address and date of birth. Your shows, marks, reactions, blocks, settings and devices.
          </AppText>
        </Card>
        <SectionLabel>What stays</SectionLabel>
        <Card style={styles.paragraphs}>
          <AppText>{`Your messages, shown as “${DELETED_AUTHOR}”. Your handle stays reserved.`}</AppText>
          <AppText>Reports and decisions stay as evidence, and a suspension applies again if you come back.</AppText>
        </Card>
        <Card rows>
          <CheckRow label="Also erase what I posted" checked={erasePosts} onChange={setErasePosts} />
        </Card>
        <Button kind="danger" label="Delete my account" onPress={() => setConfirming(true)} style={styles.delete} />
      </ScrollView>
      {confirming && (
        <ConfirmSheet
          title="Delete your account?"
          text={`This can't be undone. Your messages will ${erasePosts ? 'be erased too' : 'stay, without your name'}.`}
          confirmLabel="Delete for good"
          onConfirm={() => account.getState().deleteAccount({ erasePosts })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  paragraphs: { gap: 8 },
  delete: { marginTop: 14 },
});

export default DeleteAccountScreen;
