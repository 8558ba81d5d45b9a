import { useStore } from 'zustand';
import { REASON_LABELS } from '../../../domain/reports.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import useStores from '../../hooks/useStores.js';

// What a warned viewer sees, once, wherever they are in the app.
const WarningSheet = () => {
  const { warnings } = useStores();
  const warning = useStore(warnings, (state) => state.warning);
  const acknowledge = () => warnings.getState().acknowledge(warning);

  return warning && (
    <Sheet key={warning.id} title="A warning from the moderators" onClose={acknowledge}>
      <AppText>
        {`A message of yours in ${warning.roomName} broke the community rules. `}
        If it happens again, your posting may be suspended.
      </AppText>
      <Row icon="flag-outline" iconTone="danger" label={`Reason: ${REASON_LABELS[warning.reason]}`} />
      <Button label="I understand" onPress={acknowledge} />
    </Sheet>
  );
};

export default WarningSheet;
