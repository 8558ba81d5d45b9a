import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import SectionLabel from '../../components/SectionLabel.js';
import SwitchRow from '../../components/SwitchRow.js';
import useStores from '../../hooks/useStores.js';
import PauseControl from './PauseControl.js';
import PermissionRow from './PermissionRow.js';

const Setting = ({ name, ...props }) => {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state.values[name]);
  return <SwitchRow value={value} onChange={(on) => settings.getState().change({ [name]: on })} {...props} />;
};

const QuietSettings = () => {
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel>Quiet</SectionLabel>
      <Card rows>
        <Setting name="soundsOn" icon="volume-medium" label="In-app sounds" />
        <Setting name="replyNotifications" icon="bell-outline" label="Replies to me" />
        <PermissionRow />
        <Row icon="bell-off-outline" label="Muted rooms" opens onPress={() => navigation.navigate('MutedRooms')} />
        <PauseControl />
      </Card>
      <SectionLabel>Spoilers</SectionLabel>
      <Card rows>
        <Setting
          name="foldSeenFurther"
          icon="eye-off-outline"
          label="Fold “Seen further” posts"
          detail="Posts by people who are further on wait for a tap."
        />
      </Card>
    </>
  );
};

export default QuietSettings;
