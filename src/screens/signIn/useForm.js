import { useState } from 'react';
import useRequest from '../../hooks/useRequest.js';

// Owns a form's text, its field errors and its one request. What was typed stays through every failure.
const useForm = ({ schema, initial, onSubmit }) => {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const { run, busy, failure, forgetFailure } = useRequest();

  const submitWith = (rules, send) => {
    const parsed = rules.safeParse(values);
    const issues = parsed.error?.issues ?? [];
    setErrors(Object.fromEntries(issues.map(({ path, message }) => [path[0], message]).reverse()));
    return parsed.success && run(() => send(parsed.data));
  };
  const submit = () => submitWith(schema, onSubmit);

  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onSubmitEditing: submit,
    onChangeText: (text) => {
      setValues((before) => ({ ...before, [name]: text }));
      setErrors((before) => ({ ...before, [name]: null }));
      forgetFailure();
    },
  });

  return { values, busy, failure, field, submit, submitWith };
};

export default useForm;
