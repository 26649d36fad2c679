import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import VehicleCover from '../../components/photos/VehicleCover';
import { usePublicBuildLog, usePublicProfile } from '../../hooks/community/usePeople';
import useFormat from '../../hooks/useFormat';
import BuildEntryRow from '../photos/BuildEntryRow';
import Byline from './Byline';
import PagedList from '../../components/PagedList';
import UnloadedScreen, { isLoaded } from './UnloadedScreen';

export default function PublicVehicleScreen({ route }) {
  const { t } = useTranslation('community');
  const format = useFormat();
  const { ownerId, id } = route.params;
  const query = usePublicProfile(ownerId);
  const buildLog = usePublicBuildLog(ownerId, id);
  const vehicle = isLoaded(query) && query.data.vehicles.find((one) => one.id === id);
  if (!vehicle) return <UnloadedScreen title={t('compose.vehicle')} query={query} />;

  const { variant, year, fuelType, bhp, torqueNm, mileageKmpl } = vehicle;
  const specs = {
    variant,
    year,
    fuel: t(`fuelTypes.${fuelType}`),
    bhp: bhp && `${format.number(bhp, 1)} ${t('units.bhp')}`,
    torque: torqueNm && `${format.number(torqueNm, 1)} ${t('units.nm')}`,
    mileage: mileageKmpl && format.mileage(mileageKmpl, fuelType),
  };

  const header = (
    <>
      <VehicleCover vehicle={vehicle} size="display" style={styles.cover} />
      <Card>
        <Byline author={query.data} note={query.data.displayName} />
        <Row wrap align="flex-start">
          {Object.entries(specs).map(
            ([name, value]) =>
              Boolean(value) && (
                <Figure
                  key={name}
                  label={t(`garage:fields.${name}`)}
                  value={value}
                  style={name === 'variant' ? styles.variant : styles.spec}
                />
              ),
          )}
        </Row>
      </Card>
      <SectionTitle title={t('profile.buildLog')} />
    </>
  );

  const { items } = buildLog;
  const show = (entry) => <BuildEntryRow entry={entry} first={entry === items[0]} last={entry === items.at(-1)} />;

  return (
    <Screen title={vehicleName(vehicle)} scrolls={false}>
      <PagedList
        list={buildLog}
        header={header}
        show={show}
        ItemSeparatorComponent={null}
        empty={<Text color="quiet">{t('profile.noBuildLog')}</Text>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { height: 180 }, variant: { width: '100%' }, spec: { minWidth: '30%' } });
