import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Stack from '../../components/Stack';
import LegalLinks from '../../components/account/LegalLinks';
import FieldScroll from '../../components/fields/FieldScroll';
import useBackButton from '../../hooks/useBackButton';
import { space } from '../../theme';
import CodeStep from './CodeStep';
import ContactStep from './ContactStep';
import WelcomeBand from './WelcomeBand';

export default function SignInScreen() {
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
          {isSent ? (
            <CodeStep contact={contact} onBack={changeContact} />
          ) : (
            <ContactStep last={contact} onSent={onSent} />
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
