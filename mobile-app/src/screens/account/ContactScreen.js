import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import CodeStep from '../../components/account/CodeStep';
import ContactForm from '../../components/account/ContactForm';
import { toast } from '../../components/toast';
import { useApi, useUser } from '../../hooks/useAccount';
import useBackButton from '../../hooks/useBackButton';
import { useAdoptUser } from '../../hooks/useProfile';
import { formatContact } from '../../libs/account/formatContact';

/** Adds or changes the account's number or email. */
export default function ContactScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const way = route.params?.way === 'phone' ? 'phone' : 'email';
  const api = useApi();
  const adopt = useAdoptUser();
  const current = formatContact({ [way]: useUser()[way] });
  const [text, setText] = useState('');
  const [sentTo, setSentTo] = useState(null);
  const retype = () => setSentTo(null);
  useBackButton(Boolean(sentTo), retype);

  const sendCode = (contact) => api.post('/me/contact/code', contact);

  async function verify(contact, code) {
    await adopt(await api.put('/me/contact', { ...contact, code }));
    toast.success(t(`contact.${way}.done`));
    navigation.goBack();
  }

  return (
    <Screen title={t(`contact.${way}.${current ? 'change' : 'add'}`)}>
      <Stack gap="lg">
        {sentTo ? (
          <CodeStep
            contact={sentTo}
            action={t('contact.confirm')}
            sendCode={sendCode}
            verify={verify}
            onBack={retype}
          />
        ) : (
          <>
            <Text color="quiet">{current ? t('contact.replaces', { current }) : t(`contact.${way}.why`)}</Text>
            <ContactForm autoFocus way={way} text={text} onChange={setText} sendCode={sendCode} onSent={setSentTo} />
          </>
        )}
      </Stack>
    </Screen>
  );
}
