import { z } from 'zod';
import { useStore } from 'zustand';
import { CODE_LENGTH, CODE_MINUTES, codeSchema, newPasswordSchema } from '../../../domain/account.js';
import Button from '../../components/Button.js';
import Field from '../../components/Field.js';
import Problem from '../../components/Problem.js';
import useRequest from '../../hooks/useRequest.js';
import useStores from '../../hooks/useStores.js';
import { PasswordField } from './fields.js';
import Step from './Step.js';
import Submit from './Submit.js';
import useForm from './useForm.js';

const CODE = z.object({ code: codeSchema });
const CODE_AND_PASSWORD = CODE.extend({ newPassword: newPasswordSchema });

const CodeScreen = ({ first = false }) => {
  const { signIn, toasts } = useStores();
  const request = useStore(signIn, (state) => state.codeRequest);
  const resending = useRequest();
  const form = useForm({
    schema: request.resetsPassword ? CODE_AND_PASSWORD : CODE,
    initial: { code: '', newPassword: '' },
    onSubmit: signIn.getState().redeemCode,
  });

  const resend = () => resending.run(async () => {
    await signIn.getState().requestCode(request);
    form.field('code').onChangeText('');
    toasts.getState().show('A new code is on its way');
  });

  return (
    <Step
      first={first}
      title="Check your e-mail"
      lead={`We sent ${CODE_LENGTH} digits to ${request.email}. They work for ${CODE_MINUTES} minutes.`}
    >
      <Field label="Code" inputMode="numeric" autoComplete="one-time-code" autoFocus {...form.field('code')} />
      {request.resetsPassword && <PasswordField isNew label="New password" {...form.field('newPassword')} />}
      <Submit form={form} label={request.resetsPassword ? 'Save password and sign in' : 'Continue'} />
      <Problem failure={resending.failure} />
      <Button kind="quiet" label="Send a new code" busy={resending.busy} onPress={resend} />
    </Step>
  );
};

export default CodeScreen;
