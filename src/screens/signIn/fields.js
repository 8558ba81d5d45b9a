import { useState } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../../domain/account.js';
import Field from '../../components/Field.js';
import RoundButton from '../../components/RoundButton.js';

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go' };

export const EmailField = (props) => (
  <Field label="E-mail" placeholder="you@example.com" inputMode="email" autoComplete="email" {...AS_TYPED} {...props} />
);

export const PasswordField = ({ isNew, ...props }) => {
  const [shown, setShown] = useState(false);
  const toggle = shown ? { icon: 'eye-off-outline', label: 'Hide it' } : { icon: 'eye-outline', label: 'Show it' };

  return (
    <Field
      label="Password"
      hint={isNew && `At least ${MIN_PASSWORD_LENGTH} characters.`}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={<RoundButton {...toggle} tone="muted" surface="clear" onPress={() => setShown(!shown)} />}
      {...AS_TYPED}
      {...props}
    />
  );
};
