import { vehicleName } from '@pahiya/core/vehicles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import GoneScreen from '../../components/GoneScreen';
import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Plate from '../../components/garage/Plate';
import VehiclePicker from '../../components/garage/VehiclePicker';
import { ON_DEVICE, useWhereIs } from '../../hooks/papers/useCopyFiles';
import { useGlovebox } from '../../hooks/papers/usePapers';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import { iconOf } from '../service/looks';
import HelplineRow from './HelplineRow';
import PaperHistory from './PaperHistory';
import PaperRow from './PaperRow';

/** Whether the copies will open with no signal, and if not, why. */
function CopiesHero({ vehicle, copies }) {
  const { t } = useTranslation('papers');
  const absent = copies.map(useWhereIs()).filter((place) => !ON_DEVICE.includes(place));
  const count = copies.length;
  const isReady = absent.length === 0;
  return (
    <HeroCard>
      <Row gap="md">
        <Stack gap="sm" grow>
          {vehicle?.plate ? <Plate vehicle={vehicle} /> : vehicle && <Text variant="name">{vehicleName(vehicle)}</Text>}
          <Text role="status" variant="small" color={isReady ? 'quiet' : 'due'}>
            {isReady
              ? t(count ? 'onPhone.all' : 'onPhone.none', { count })
              : `${t('onPhone.lacking', { count: absent.length })} ${t(`where.${absent[0]}`)}`}
          </Text>
        </Stack>
        {count > 0 && <Icon icon={isReady ? CircleCheck : CloudDownload} color={isReady ? 'good' : 'due'} size={28} />}
      </Row>
    </HeroCard>
  );
}

export default function PapersScreen({ navigation, route }) {
  const { t } = useTranslation('papers');
  const [defaultVehicle] = useVehicles();
  const vehicleId = route.params?.vehicleId ?? defaultVehicle?.id;
  const vehicle = useRecord('vehicle', vehicleId);
  const { current, leftOver, missing } = useGlovebox(vehicle);
  if (vehicleId && !vehicle) return <GoneScreen />;

  const copies = current.flatMap((paper) => paper.copies);
  const insurance = current.find(({ type, helpline }) => type === 'insurance' && helpline);
  const hasLicence = current.some(({ type }) => type === 'licence');
  const addable = [...missing, !hasLicence && 'licence', vehicle && 'otherPaper'].filter(Boolean);

  return (
    <Screen
      title={t('service:papers.title')}
      actions={
        vehicle && <VehiclePicker value={vehicleId} onChange={(id) => navigation.setParams({ vehicleId: id })} />
      }
      footer={
        copies.length > 0 && (
          <Button label={t('show')} onPress={() => navigation.navigate('PaperViewer', { vehicleId })} />
        )
      }
    >
      <CopiesHero vehicle={vehicle} copies={copies} />
      <RowCard>
        {current.map((paper) => (
          <PaperRow key={paper.id} paper={paper} offersCopy />
        ))}
        {addable.map((type) => (
          <ListRow
            key={type}
            icon={iconOf(type)}
            tone="quiet"
            title={t(`service:types.${type}`)}
            subtitle={t(`service:papers.about.${type}`)}
            trailing={<Icon icon={Plus} color="link" />}
            onPress={() => navigation.navigate('PaperForm', { vehicleId, type })}
          />
        ))}
      </RowCard>
      {insurance && (
        <RowCard>
          <HelplineRow title={t('callInsurer')} helpline={insurance.helpline} />
        </RowCard>
      )}
      <Text variant="small" color="quiet">
        {t('onlyCopies')}
      </Text>
      <PaperHistory papers={leftOver} />
    </Screen>
  );
}
