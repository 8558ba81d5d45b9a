import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ContactRow from '../../components/ContactRow.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import Row from '../../components/Row.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import SectionLabel from '../../components/SectionLabel.js';
import useOpenLink from '../../hooks/useOpenLink.js';
import usePlatform from '../../hooks/usePlatform.js';
import useStores from '../../hooks/useStores.js';
import AccountSettings from './AccountSettings.js';
import QuietSettings from './QuietSettings.js';

const SettingsScreen = ({ navigation }) => {
  const { toasts } = useStores();
  const { release, storeReview } = usePlatform();
  const openLink = useOpenLink();

  const go = (route) => () => navigation.navigate(route);
  const read = (article) => () => navigation.navigate('Article', { article });

  // The system may decline to show its review sheet, and does not say when it has.
  const rate = () => {
    storeReview.request();
    if (release.storeUrl) {
      toasts.getState().show('No rating sheet?', { label: 'Open the store', run: () => openLink(release.storeUrl) });
    }
  };

  return (
    <Screen title="Settings">
      <OfflineBanner text="Offline. Changes reach the server when you're back." />
      <ScrollView contentContainerStyle={useContentStyle()}>
        <QuietSettings />
        <SectionLabel>People and help</SectionLabel>
        <Card rows>
          <Row icon="account-cancel-outline" label="Blocked users" opens onPress={go('BlockedUsers')} />
          <Row icon="shield-check-outline" label="Community rules" opens onPress={read('rules')} />
          <Row icon="lock-outline" label="Privacy" opens onPress={read('privacy')} />
          <ContactRow />
          <Row icon="star-outline" label="Rate the app" opens onPress={rate} />
        </Card>
        <AccountSettings />
        <AppText variant="detail" style={styles.version}>{`Seenroom ${release.version}`}</AppText>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: { marginTop: 8, textAlign: 'center' },
});

export default SettingsScreen;
