import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import countOf from '../../../domain/countOf.js';
import Card from '../../components/Card.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import Problem from '../../components/Problem.js';
import Row from '../../components/Row.js';
import SectionLabel from '../../components/SectionLabel.js';
import useRequest from '../../hooks/useRequest.js';
import useStores from '../../hooks/useStores.js';

const AccountSettings = () => {
  const { session, account, toasts } = useStores();
  const navigation = useNavigation();
  const handle = useStore(session, (state) => state.profile?.handle);
  const email = useStore(session, (state) => state.user?.email);
  const mailing = useRequest();
  const leaving = useRequest();
  const [unsynced, setUnsynced] = useState(0);

  const { emailData, countUnsynced, signOut } = account.getState();

  const sendData = () => mailing.run(async () => {
    await emailData();
    toasts.getState().show(`Your data is on its way to ${email}`);
  });

  const leave = () => (countUnsynced() > 0 ? setUnsynced(countUnsynced()) : leaving.run(signOut));
  const openDeletion = () => navigation.navigate('DeleteAccount');

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card rows>
        <Row icon="star-outline" label={handle} detail={email} />
        <Row icon="download" label="E-mail me my data" detail={mailing.busy && 'Sending…'} onPress={sendData} />
        <Problem failure={mailing.failure} />
        <Row icon="logout" label="Sign out" detail={leaving.busy && 'Signing out…'} onPress={leave} />
        <Row danger icon="trash-can-outline" label="Delete account" onPress={openDeletion} />
      </Card>
      {unsynced > 0 && (
        <ConfirmSheet
          title={`Sign out and lose ${countOf(unsynced, 'change')}?`}
          text="Some of your marks or settings haven't synced yet. Stay signed in until you're online to keep them."
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setUnsynced(0)}
        />
      )}
    </>
  );
};

export default AccountSettings;
