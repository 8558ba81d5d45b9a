import { onDocumentCreated } from 'firebase-functions/firestore';
import releaseInstallation from './releaseInstallation.js';

const notificationFunctions = () => ({
  releaseInstallation: onDocumentCreated(
    { document: 'devices/{deviceId}', retry: true },
    ({ data: device }) => releaseInstallation(device.get('installationId')),
  ),
});

export default notificationFunctions;
