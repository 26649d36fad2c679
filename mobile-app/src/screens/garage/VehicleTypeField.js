import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import VehicleArt from '../../components/garage/VehicleArt';
import { makeStyles, space } from '../../theme';

export default function VehicleTypeField({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('garage');
  return (
    <Row role="radiogroup" aria-label={t('fields.type')} align="stretch">
      {VEHICLE_TYPES.map((type) => (
        <Card
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.tile, type === value && styles.chosen]}
        >
          <VehicleArt bare type={type} style={styles.art} />
          <Text variant="strong" color="onAction">
            {t(`vehicleTypes.${type}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

// The drawings have dark tyres, so their tiles stay light in the dark theme too.
const useStyles = makeStyles((colors) => ({
  tile: { flex: 1, alignItems: 'center', gap: 0, padding: space.sm, backgroundColor: colors.knob },
  chosen: { borderColor: colors.outline, backgroundColor: colors.artwork, boxShadow: `0 0 0 1.5px ${colors.outline}` },
  art: { width: 72, height: 44 },
}));
