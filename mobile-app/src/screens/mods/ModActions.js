import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { sellerHost } from '@pahiya/core/mods';
import Button from '../../components/Button';
import { choose } from '../../components/dialogs';
import Row from '../../components/Row';
import useOpenSeller from '../../hooks/mods/useOpenSeller';

export default function ModActions({ mod, vehicle }) {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const open = useOpenSeller();
  const entry = { modId: mod.id, part: mod.name, ...(vehicle && { vehicleId: vehicle.id }) };
  const links = mod.active ? mod.sellerLinks : [];

  async function buy() {
    const options = links.map(({ seller, url }) => ({ value: url, label: seller, subtitle: sellerHost(url) }));
    const url = links.length > 1 ? await choose({ title: t('sellers.title'), options }) : links[0].url;
    if (url) open(url);
  }

  return (
    <Row align="stretch">
      <Button
        grow
        {...(links.length > 0 && { small: true, kind: 'outline' })}
        label={t('addToBuildLog')}
        onPress={() => navigation.navigate('BuildEntryForm', entry)}
      />
      {links.length > 0 && <Button grow icon={ExternalLink} label={t('sellers.buy')} onPress={buy} />}
    </Row>
  );
}
