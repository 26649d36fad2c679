import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPriceRange } from '@pahiya/core/mods';
import ListRow from '../../components/ListRow';
import ModPicture from './ModPicture';

export default function ModRow({ mod, note, ...props }) {
  const { t } = useTranslation('mods');
  return (
    <ListRow
      leading={<ModPicture mod={mod} iconSize={24} style={styles.picture} />}
      title={mod.name}
      subtitle={[mod.active ? formatPriceRange(mod) : t('retired'), note].filter(Boolean).join(' · ')}
      trailing={null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: 48, height: 48 } });
