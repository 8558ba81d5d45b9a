import { useNavigation } from '@react-navigation/native';
import RoundButton from './RoundButton.js';

const BackButton = () => {
  const navigation = useNavigation();
  return <RoundButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />;
};

export default BackButton;
