import { readEmail, readPhone, readSignInCode } from '@pahiya/core/input';
import { useState } from 'react';
import { sendCode, signIn, useSetup } from '../../api/session';
import Button from '../../components/Button';
import Doorway from './Doorway';
import SignInStep from './SignInStep';

export default function SignInPage() {
  const [contact, setContact] = useState(null);
  const takesPhones = useSetup().data?.phoneSignIn;

  async function askForCode(typed) {
    const email = readEmail(typed).value;
    const phone = takesPhones ? readPhone(typed).value : undefined;
    if (!email && !phone) throw new Error(`Enter your email${takesPhones ? ' or ten-digit mobile number' : ''}.`);
    await sendCode({ email, phone });
    setContact({ email, phone });
  }

  async function redeem(typed) {
    const code = readSignInCode(typed).value;
    if (!code) throw new Error('The code has six digits.');
    await signIn({ ...contact, code });
  }

  return contact ? (
    <Doorway key="code" title="Enter your code" message={`We sent six digits to ${contact.email ?? contact.phone}.`}>
      <SignInStep label="Code" inputMode="numeric" autoComplete="one-time-code" action="Sign in" submit={redeem} />
      <Button kind="bare" onClick={() => setContact(null)}>
        Start again
      </Button>
    </Doorway>
  ) : (
    <Doorway title="Sign in" message="We'll send you a one-time code, as in the app.">
      <SignInStep
        label={takesPhones ? 'Email or mobile number' : 'Email'}
        autoComplete="username"
        autoCapitalize="none"
        action="Send code"
        submit={askForCode}
      />
    </Doorway>
  );
}
