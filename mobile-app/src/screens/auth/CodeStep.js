import { readSignInCode } from '@pahiya/core/input';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/fields/TextField';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useBusy from '../../hooks/useBusy';
import { useSignIn } from '../../hooks/useSignIn';
import { failureMessage } from '../../i18n/messages';
import { TYPE } from '../../theme';

const RESEND_SECONDS = 30;

export default function CodeStep({ contact, onBack }) {
  const { t } = useTranslation('auth');
  const { sendCode, verify } = useSignIn();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  const showFailure = (failure) => setError(failureMessage(t, failure));

  useEffect(() => {
    const timer = seconds > 0 && setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  const [isChecking, submit] = useBusy(async (text = code) => {
    const { value } = readSignInCode(text);
    if (value) await verify(contact, value).catch(showFailure);
    else setError(t('problems.code'));
  });

  function type(text) {
    setCode(text);
    setError(null);
    if (readSignInCode(text).value) submit(text);
  }

  function resend() {
    type('');
    return sendCode(contact).then(() => setSeconds(RESEND_SECONDS), showFailure);
  }

  return (
    <>
      <Text variant="lead">
        {t('sentTo', { address: contact.email ?? contact.phone.replace(/(\d{5})(\d{5})$/, '\u00a0$1\u00a0$2') })}
      </Text>
      <TextField
        autoFocus
        label={t('code')}
        value={code}
        error={error}
        onChange={type}
        onSubmitEditing={() => submit()}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button label={t('signIn')} busy={isChecking} onPress={submit} />
      <Row between wrap>
        <Button kind="link" label={t(contact.email ? 'changeEmail' : 'changePhone')} onPress={onBack} />
        <Button
          kind="link"
          label={t(seconds ? 'resendIn' : 'resend', { seconds })}
          disabled={seconds > 0}
          onPress={resend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPE.title, lineHeight: undefined, minHeight: 60, letterSpacing: 8, textAlign: 'center' },
});
