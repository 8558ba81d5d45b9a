import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import useRequest from '../../hooks/useRequest.js';
import useStores from '../../hooks/useStores.js';
import CodeScreen from './CodeScreen.js';
import Step from './Step.js';
import Submit from './Submit.js';

const SendCode = () => {
  const { session, signIn } = useStores();
  const email = useStore(session, (state) => state.user?.email);
  const request = useRequest();

  const submit = () => request.run(() => signIn.getState().requestCode({ email }));
  const submitOnArrival = useEffectEvent(submit);
  useEffect(() => {
    submitOnArrival();
  }, []);

  return (
    <Step first title="Confirm your address" lead={`We're sending a code to ${email}.`}>
      <Submit form={{ ...request, submit }} label="Send me a code" />
    </Step>
  );
};

// Someone who signed up with a password proves their address before they get a profile.
const ConfirmAddressScreen = () => {
  const sent = useStore(useStores().signIn, (state) => state.codeRequest !== null);
  return sent ? <CodeScreen first /> : <SendCode />;
};

export default ConfirmAddressScreen;
