import { readSignInCode } from '@pahiya/core/input';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useBusy from '../../hooks/useBusy';
import { failureMessage } from '../../i18n/messages';
import { formatContact } from '../../libs/account/formatContact';
import { TYPE } from '../../theme';
import Button from '../Button';
import TextField from '../fields/TextField';
import Row from '../Row';
import Text from '../Text';

const RESEND_SECONDS = 30;

/** Takes the code that was sent to `contact`, for `verify(contact, code)`. `action` labels its button. */
export default function CodeStep({ contact, action, sendCode, verify, onBack }) {
  const { t } = useTranslation('auth');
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
      <Text variant="lead">{t('sentTo', { address: formatContact(contact) })}</Text>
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
      <Button label={action} busy={isChecking} onPress={submit} />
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
