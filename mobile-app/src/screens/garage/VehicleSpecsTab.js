import { localDay } from '@pahiya/core/dates';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import List from '../../components/List';
import Row from '../../components/Row';
import MembersRow from '../../components/sharing/MembersRow';
import Tappable from '../../components/Tappable';
import CommunityOffer from '../../components/community/CommunityOffer';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import MileageCard from '../expenses/MileageCard';
import VehiclePapersCard from '../papers/VehiclePapersCard';
import FirstQuestions from './FirstQuestions';

const NO_ROWS = [];

export default function VehicleSpecsTab({ vehicle, header }) {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const format = useFormat();
  const isFirstDay = localDay(vehicle.createdAt) === useToday();
  const odometer = useOdometer(vehicle.id);
  const { bhp, torqueNm, mileageKmpl, fuelType, year, variant } = vehicle;

  const specs = {
    bhp: [bhp && format.number(bhp, 1), t('units.bhp')],
    torque: [torqueNm && format.number(torqueNm, 1), t('units.nm')],
    mileage: [mileageKmpl && format.distanceValue(mileageKmpl, 1), format.mileageUnit(fuelType)],
    fuel: [t(`fuelTypes.${fuelType}`)],
    year: [year],
    variant: [variant],
  };

  const content = (
    <>
      {header}
      <FirstQuestions vehicle={vehicle} />
      <Card>
        <Row wrap align="flex-start">
          <Tappable
            style={styles.spec}
            accessibilityHint={t('odometer:history.title')}
            onPress={() => navigation.navigate('Readings', { vehicleId: vehicle.id })}
          >
            <Figure
              testID="spec-odometer"
              label={t('fields.odometer')}
              value={format.distanceValue(odometer?.km ?? 0, 0)}
              unit={format.distanceUnit}
            />
          </Tappable>
          {Object.entries(specs)
            .filter(([, [value]]) => value)
            .map(([name, [value, unit]]) => (
              <Figure
                key={name}
                testID={`spec-${name}`}
                label={t(`fields.${name}`)}
                value={value}
                unit={unit}
                style={styles.spec}
              />
            ))}
        </Row>
        <Button
          small
          kind="outline"
          icon={Gauge}
          label={t('vehicle.updateOdometer')}
          onPress={() => navigation.navigate('OdometerForm', { vehicleId: vehicle.id })}
        />
      </Card>
      <MembersRow vehicleId={vehicle.id} />
      <MileageCard vehicle={vehicle} />
      <VehiclePapersCard vehicle={vehicle} />
      {isFirstDay && <CommunityOffer vehicle={vehicle} />}
    </>
  );
  return <List header={content} data={NO_ROWS} renderItem={null} />;
}

const styles = StyleSheet.create({ spec: { flexGrow: 1, flexBasis: '30%', minWidth: 96, minHeight: 44 } });
