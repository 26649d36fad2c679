import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ContactForm from '../../components/account/ContactForm';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SegmentedTabs from '../../components/SegmentedTabs';
import Text from '../../components/Text';
import { useServerSetup } from '../../hooks/useSignIn';

export default function ContactStep({ last, sendCode, onSent }) {
  const { t } = useTranslation('auth');
  const offersPhone = useServerSetup()?.phoneSignIn;
  const [chosenWay, setWay] = useState(Object.keys(last)[0]);
  const [typed, setTyped] = useState({ email: last.email ?? '', phone: last.phone?.slice(3) ?? '' });
  const way = chosenWay ?? (offersPhone ? 'phone' : 'email');

  function type(text) {
    // What the server offers may arrive late, and must not take away a field that is being typed in.
    setWay(way);
    setTyped({ ...typed, [way]: text });
  }

  return (
    <>
      {offersPhone && (
        <SegmentedTabs
          options={['phone', 'email'].map((value) => ({ value, label: t(value) }))}
          value={way}
          onChange={setWay}
        />
      )}
      <ContactForm key={way} way={way} text={typed[way]} onChange={type} sendCode={sendCode} onSent={onSent} />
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
