import { Alert } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import { MissingSettings } from './requireSettings.js';

const LaunchFailure = ({ failure, onRetry, onStartAfresh }) => {
  if (failure instanceof MissingSettings) {
    return <EmptyState icon="cog-off-outline" title="This build isn't set up" text={failure.message} />;
  }

  // A broken key fails just as a busy keychain does, so only the viewer may decide to give it up.
  const askToStartAfresh = () => Alert.alert(
    'Start afresh?',
    "You'll be signed out, and lose your drafts and any marks that haven't synced. Your account stays as it is.",
    [{ text: 'Cancel', style: 'cancel' }, { text: 'Start afresh', style: 'destructive', onPress: onStartAfresh }],
  );

  return (
    <EmptyState
      icon="lock-alert-outline"
      title="Can't open your saved data"
      text="Nothing has been erased. If trying again doesn't help, restart your phone."
      action={{ label: 'Try again', onPress: onRetry }}
    >
      <Button kind="quiet" label="Start afresh" onPress={askToStartAfresh} />
    </EmptyState>
  );
};

export default LaunchFailure;
