import { useStore } from 'zustand';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import usePlatform from '../../hooks/usePlatform.js';
import useStores from '../../hooks/useStores.js';

// The app asks once, after the first post. On a phone that was not the one asked, the viewer can ask from here.
const PermissionRow = () => {
  const { push, settings } = useStores();
  const { pushChannel } = usePlatform();
  const permission = useStore(push, (state) => state.permission);
  const askPermission = useStore(push, (state) => state.askPermission);
  const hasPosted = useStore(settings, (state) => state.values.firstPostAt !== null);

  if (permission === 'denied') {
    return (
      <Row icon="bell-cancel-outline" iconTone="danger" label="Notifications are off in system settings">
        <TextLink
          role="link"
          label="Open"
          aria-label="Open system settings"
          onPress={() => pushChannel.openSystemSettings()}
        />
      </Row>
    );
  }
  return permission === 'undecided' && hasPosted && (
    <Row icon="bell-plus-outline" label="Turn on notifications on this phone" opens onPress={askPermission} />
  );
};

export default PermissionRow;
