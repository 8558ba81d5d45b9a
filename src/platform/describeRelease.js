import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';

const describeRelease = ({ contactEmail, appStoreId, playStoreId }) => ({
  version: getVersion(),
  contactEmail,
  storeUrl: Platform.select({
    ios: appStoreId ? `https://apps.apple.com/app/id${appStoreId}?action=write-review` : null,
    android: playStoreId ? `https://play.google.com/store/apps/details?id=${playStoreId}` : null,
  }),
});

export default describeRelease;
