import { useState } from 'react';
import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../../../domain/account.js';
import Button from '../../components/Button.js';
import useStores from '../../hooks/useStores.js';
import { EmailField, PasswordField } from './fields.js';
import Step from './Step.js';
import Submit from './Submit.js';
import useForm from './useForm.js';

const ADDRESS = z.object({ email: emailSchema });

const RETURNING = {
  title: 'Welcome back',
  lead: 'Sign in with your e-mail address and password.',
  schema: ADDRESS.extend({ password: z.string().min(1, 'Enter your password.') }),
  submit: 'Sign in',
  switchTo: 'Create an account',
};
const NEW = {
  title: 'Create an account',
  lead: "We'll e-mail you a code to confirm that the address is yours.",
  schema: ADDRESS.extend({ password: newPasswordSchema }),
  submit: 'Create account',
  switchTo: 'I already have an account',
};

const PasswordScreen = ({ route }) => {
  const { signInWithPassword, signUpWithPassword, requestCode } = useStores().signIn.getState();
  const [isNew, setIsNew] = useState(false);
  const mode = isNew ? NEW : RETURNING;
  const form = useForm({
    schema: mode.schema,
    initial: { email: route.params.email, password: '' },
    onSubmit: isNew ? signUpWithPassword : signInWithPassword,
  });

  const resetPassword = () => form.submitWith(ADDRESS, ({ email }) => requestCode({ email, resetsPassword: true }));

  return (
    <Step title={mode.title} lead={mode.lead}>
      <EmailField {...form.field('email')} />
      <PasswordField isNew={isNew} {...form.field('password')} />
      <Submit form={form} label={mode.submit} />
      <Button kind="secondary" label={mode.switchTo} onPress={() => setIsNew(!isNew)} />
      <Button kind="quiet" label="Forgot your password?" onPress={resetPassword} />
    </Step>
  );
};

export default PasswordScreen;
