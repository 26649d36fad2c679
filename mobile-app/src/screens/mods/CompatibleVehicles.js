import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import VehicleArt from '../../components/garage/VehicleArt';
import { space } from '../../theme';

function nameOf(t, { vehicleType, make, model }) {
  if (model) return [make, model].filter(Boolean).join(' ');
  return make ? t('compatible.make', { make }) : t(`compatible.${vehicleType}`);
}

export default function CompatibleVehicles({ fits }) {
  const { t } = useTranslation('mods');
  const namesFor = (type) => fits.filter(({ vehicleType }) => vehicleType === type).map((fit) => nameOf(t, fit));
  return (
    <Stack gap="sm">
      <SectionTitle title={t('compatible.title')} />
      <Card>
        {VEHICLE_TYPES.filter((type) => namesFor(type).length).map((type) => (
          <Row key={type} gap="md">
            <VehicleArt type={type} style={styles.art} />
            <Stack gap="none" grow>
              <Text variant="label" color="quiet">
                {t(`vehicleTypes.${type}`)}
              </Text>
              <Text variant="strong">{namesFor(type).join(', ')}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ art: { width: 68, height: 48, padding: space.xs } });
