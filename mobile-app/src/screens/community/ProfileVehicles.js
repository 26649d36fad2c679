import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import VehicleCover from '../../components/photos/VehicleCover';

export default function ProfileVehicles({ vehicles, isOwn }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  if (!vehicles.length) return isOwn ? <Banner tone="quiet" icon={EyeOff} message={t('profile.noVehicles')} /> : null;
  return (
    <>
      <SectionTitle title={t('tabs.Garage')} />
      <RowCard>
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            leading={<VehicleCover vehicle={vehicle} style={styles.cover} />}
            title={vehicleName(vehicle)}
            subtitle={
              vehicle.isHidden
                ? t('profile.vehicleHidden')
                : [vehicle.variant, vehicle.year, t(`fuelTypes.${vehicle.fuelType}`)].filter(Boolean).join(' · ')
            }
            onPress={() => navigation.navigate('PublicVehicle', { ownerId: vehicle.ownerId, id: vehicle.id })}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ cover: { width: 80, height: 56 } });
