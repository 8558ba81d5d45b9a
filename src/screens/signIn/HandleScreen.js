import { z } from 'zod';
import { handleSchema, MAX_HANDLE_LENGTH } from '../../../domain/account.js';
import Field from '../../components/Field.js';
import useStores from '../../hooks/useStores.js';
import ArticleLinks from './ArticleLinks.js';
import { AS_TYPED } from './fields.js';
import Step from './Step.js';
import Submit from './Submit.js';
import useForm from './useForm.js';

const SCHEMA = z.object({ handle: handleSchema });

const HandleScreen = () => {
  const { signIn } = useStores();
  const form = useForm({
    schema: SCHEMA,
    initial: { handle: '' },
    onSubmit: ({ handle }) => signIn.getState().claimHandle(handle),
  });

  return (
    <Step title="Choose a handle" lead="It's the only name people see beside your messages, and it can't be changed.">
      <Field
        label="Handle"
        hint={`3 to ${MAX_HANDLE_LENGTH} letters, digits or underscores.`}
        autoComplete="off"
        autoFocus
        {...AS_TYPED}
        {...form.field('handle')}
      />
      <Submit form={form} label="Join Seenroom" />
      <ArticleLinks lead="By joining you agree to the community rules." />
    </Step>
  );
};

export default HandleScreen;
