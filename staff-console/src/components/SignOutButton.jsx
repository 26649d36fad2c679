import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { signOut } from '../api/session';
import Button from './Button';
import Notice from './Notice';

export default function SignOutButton() {
  const { mutate, isPending, error } = useMutation({ mutationFn: signOut });
  return (
    <>
      {error && <Notice>{error.message}</Notice>}
      <Button kind="plain" icon={LogOut} busy={isPending} onClick={() => mutate()}>
        Sign out
      </Button>
    </>
  );
}
