import { readEmail, readPhone } from '@pahiya/core/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useBusy from '../../hooks/useBusy';
import { failureMessage } from '../../i18n/messages';
import Button from '../Button';
import TextField from '../fields/TextField';

const WAYS = {
  phone: { read: readPhone, input: { prefix: '+91', inputMode: 'tel', autoComplete: 'tel-national' } },
  email: {
    read: readEmail,
    input: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  },
};

/** Takes a 'phone' or an 'email' and sends it a code. Both callbacks get `{ phone }` or `{ email }`. */
export default function ContactForm({ way, text, onChange, sendCode, onSent, autoFocus }) {
  const { t } = useTranslation('auth');
  const [fault, setFault] = useState(null);
  const { value, problem } = WAYS[way].read(text);
  const contact = { [way]: value };

  const [isSending, send] = useBusy(async () => {
    setFault(problem ? { problem } : null);
    if (value) await sendCode(contact).then(() => onSent(contact), setFault);
  });

  function edit(typed) {
    onChange(typed);
    setFault(null);
  }

  return (
    <>
      <TextField
        autoFocus={autoFocus}
        label={t(way)}
        value={text}
        error={fault && (fault.problem ? t(`problems.${fault.problem}`) : failureMessage(t, fault))}
        onChange={edit}
        onSubmitEditing={() => send()}
        enterKeyHint="send"
        {...WAYS[way].input}
      />
      <Button label={t('sendCode')} busy={isSending} onPress={send} />
      {/* A phone that is short of memory may restart the app while its owner is reading the code. */}
      {Boolean(value) && <Button kind="link" label={t('haveOne')} onPress={() => onSent(contact)} />}
    </>
  );
}
