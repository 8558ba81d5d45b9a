import { useState } from 'react';
import { View } from 'react-native';
import { ERASED_TEXT_DAYS, hasText } from '../../../domain/messages.js';
import Button from '../../components/Button.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import useStores from '../../hooks/useStores.js';
import { authorName } from '../../utils/wording.js';
import ReportSheet from './ReportSheet.js';

// A message's menu, and the sheets that it leads to.
const MessageMenu = ({ room, message, own, onSelect, onClose }) => {
  const { blocks, toasts } = useStores();
  const [step, setStep] = useState('menu');
  const name = authorName(message);

  const closing = (action) => () => {
    onClose();
    action();
  };
  const reply = () => room.composer.getState().replyTo(message.id);
  const unblock = () => blocks.getState().unblock(message.authorId);
  const block = () => {
    blocks.getState().block(message.authorId, message.authorHandle);
    toasts.getState().show(`Blocked ${name}`, { label: 'Undo', run: unblock });
  };
  const offerBlock = () => toasts.getState().show('Report sent', { label: 'Block them too', run: block });

  if (step === 'report') {
    return <ReportSheet message={message} onSent={closing(offerBlock)} onClose={onClose} />;
  }
  if (step === 'erase') {
    return (
      <ConfirmSheet
        title="Erase this message?"
        text={`Its text leaves the room for everyone. It can still be reported for ${ERASED_TEXT_DAYS} days.`}
        confirmLabel="Erase message"
        onConfirm={() => room.erase(message)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={own ? 'Your message' : `${name}'s message`} onClose={onClose}>
      <View>
        {hasText(message) && <Row icon="reply-outline" label="Reply" onPress={closing(reply)} />}
        {hasText(message) && <Row icon="emoticon-outline" label="React" onPress={closing(onSelect)} />}
        {own && hasText(message) && <Row danger icon="eraser" label="Erase" onPress={() => setStep('erase')} />}
        {!own && !message.hidden && <Row icon="flag-outline" label="Report" onPress={() => setStep('report')} />}
        {!own && <Row danger icon="account-cancel-outline" label="Block" onPress={closing(block)} />}
      </View>
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  );
};

export default MessageMenu;
