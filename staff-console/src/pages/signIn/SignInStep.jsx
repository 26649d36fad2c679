import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Field from '../../components/Field';

/** One field and its button. What `submit(text)` throws shows under the field. */
export default function SignInStep({ action, submit, ...field }) {
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useMutation({ mutationFn: submit });

  function onSubmit(event) {
    event.preventDefault();
    mutate(typed);
  }

  return (
    <form onSubmit={onSubmit} className="flex flex-col gap-4">
      <Field autoFocus value={typed} onChange={setTyped} error={error?.message} {...field} />
      <Button type="submit" kind="primary" busy={isPending}>
        {action}
      </Button>
    </form>
  );
}
