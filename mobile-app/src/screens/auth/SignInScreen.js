import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../../components/Banner';
import Stack from '../../components/Stack';
import CodeStep from '../../components/account/CodeStep';
import LegalLinks from '../../components/account/LegalLinks';
import FieldScroll from '../../components/fields/FieldScroll';
import useErasedAccounts from '../../hooks/account/useErasedAccounts';
import useBackButton from '../../hooks/useBackButton';
import { useIsLanguageLate } from '../../hooks/useLanguage';
import { useSignIn } from '../../hooks/useSignIn';
import { space } from '../../theme';
import ContactStep from './ContactStep';
import WelcomeBand from './WelcomeBand';

export default function SignInScreen() {
  const { t } = useTranslation('auth');
  const { hasExpired, sendCode, verify } = useSignIn();
  const wasErased = useErasedAccounts();
  const isLanguageLate = useIsLanguageLate();
  const { bottom } = useSafeAreaInsets();
  const [contact, setContact] = useState({});
  const [isSent, setSent] = useState(false);
  const changeContact = () => setSent(false);
  useBackButton(isSent, changeContact);

  function onSent(sentTo) {
    setContact(sentTo);
    setSent(true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FieldScroll contentContainerStyle={[styles.content, { paddingBottom: bottom + space.sm }]}>
        <WelcomeBand isCompact={isSent} />
        <Stack gap="lg" style={styles.form}>
          {isLanguageLate && <Banner message={t('languageMissing')} />}
          {isSent ? (
            <CodeStep
              contact={contact}
              action={t('signIn')}
              sendCode={sendCode}
              verify={verify}
              onBack={changeContact}
            />
          ) : (
            <>
              {wasErased && <Banner title={t('erased.title')} message={t('erased.message')} />}
              {hasExpired && wasErased === false && <Banner message={t('expired')} />}
              <ContactStep last={contact} sendCode={sendCode} onSent={onSent} />
            </>
          )}
        </Stack>
        <LegalLinks />
      </FieldScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  form: { flexGrow: 1, padding: space.xl },
});
