import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Avatar from '../../components/photos/Avatar';
import PhotoStrip from '../../components/photos/PhotoStrip';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import usePagedList from '../../hooks/community/usePagedList';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import SectionEnd from './SectionEnd';

function Build({ build: { owner, vehicle, date, notes, photoIds } }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card style={styles.build}>
      <ListRow
        leading={<Avatar user={owner} />}
        title={vehicleName(vehicle)}
        subtitle={[owner.displayName, `@${owner.handle}`, format.date(date)].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('PublicVehicle', { ownerId: owner.id, id: vehicle.id })}
      />
      {Boolean(notes) && <Text numberOfLines={4}>{notes}</Text>}
      <PhotoStrip ids={photoIds} />
    </Card>
  );
}

/** The public builds that fitted a mod, and a way to ask about it for one's own `vehicle`. */
export default function ModBuilds({ mod, vehicle }) {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const builds = usePagedList('modBuilds', `/mods/${mod.id}/builds`, { limit: 3 }, { staleTime: 0 });
  const text = t(vehicle ? 'builds.questionFor' : 'builds.question', { name: mod.name, model: vehicle?.model });
  const ask = () => navigation.navigate('Compose', { text, modId: mod.id, ...(vehicle && { vehicleId: vehicle.id }) });
  return (
    <Stack gap="sm">
      <SectionTitle title={t('builds.title')} />
      {builds.items.map((build) => (
        <Build key={build.id} build={build} />
      ))}
      <SectionEnd list={builds} empty={t('builds.none')} />
      <Button kind="outline" icon={MessageCircle} label={t('builds.ask')} onPress={ask} />
    </Stack>
  );
}

const styles = StyleSheet.create({ build: { gap: space.sm, paddingTop: space.xs } });
