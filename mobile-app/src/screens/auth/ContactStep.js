import { readEmail, readPhone } from '@pahiya/core/input';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import TextField from '../../components/fields/TextField';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SegmentedTabs from '../../components/SegmentedTabs';
import Text from '../../components/Text';
import useBusy from '../../hooks/useBusy';
import { useServerSetup, useSignIn } from '../../hooks/useSignIn';
import { failureMessage } from '../../i18n/messages';

const WAYS = {
  phone: { read: readPhone, input: { prefix: '+91', inputMode: 'tel', autoComplete: 'tel-national' } },
  email: {
    read: readEmail,
    input: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  },
};

export default function ContactStep({ last, onSent }) {
  const { t } = useTranslation('auth');
  const { sendCode, hasExpired } = useSignIn();
  const offersPhone = useServerSetup()?.phoneSignIn;
  const [chosenWay, setWay] = useState(Object.keys(last)[0]);
  const [typed, setTyped] = useState({ email: last.email ?? '', phone: last.phone?.slice(3) ?? '' });
  const [fault, setFault] = useState(null);
  const way = chosenWay ?? (offersPhone ? 'phone' : 'email');
  const { value, problem } = WAYS[way].read(typed[way]);

  const [isSending, send] = useBusy(async () => {
    setFault(problem ? { problem } : null);
    if (value) await sendCode({ [way]: value }).then(() => onSent({ [way]: value }), setFault);
  });

  function edit(nextWay, text = typed[nextWay]) {
    setWay(nextWay);
    setTyped({ ...typed, [nextWay]: text });
    setFault(null);
  }

  return (
    <>
      {hasExpired && <Banner message={t('expired')} />}
      {offersPhone && (
        <SegmentedTabs
          options={Object.keys(WAYS).map((value) => ({ value, label: t(value) }))}
          value={way}
          onChange={edit}
        />
      )}
      <TextField
        key={way}
        label={t(way)}
        value={typed[way]}
        error={fault && (fault.problem ? t(`problems.${fault.problem}`) : failureMessage(t, fault))}
        onChange={(text) => edit(way, text)}
        onSubmitEditing={() => send()}
        enterKeyHint="send"
        {...WAYS[way].input}
      />
      <Button label={t('sendCode')} busy={isSending} onPress={send} />
      {/* A phone that is short of memory may restart the app while its owner is reading the code. */}
      {Boolean(value) && <Button kind="link" label={t('haveOne')} onPress={() => onSent({ [way]: value })} />}
      <Row style={styles.assurance}>
        <Icon icon={Lock} color="quiet" size={14} />
        <Text variant="small" color="quiet">
          {t('assurance')}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ assurance: { justifyContent: 'center' } });
