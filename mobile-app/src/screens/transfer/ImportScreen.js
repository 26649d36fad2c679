import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import Button from '../../components/Button';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import { confirm } from '../../components/dialogs';
import NoVehicles from '../../components/garage/NoVehicles';
import useImport from '../../hooks/transfer/useImport';
import useFormat from '../../hooks/useFormat';
import { useVehicles } from '../../hooks/useRecords';
import ImportDone from './ImportDone';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportSources from './ImportSources';
import { counted } from './counted';

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const vehicles = useVehicles();
  const vehicle = vehicles.find(({ id }) => id === route.params?.vehicleId) ?? vehicles[0];
  const importing = useImport(vehicle?.id);
  const { file, logbook, plan, progress, saved, isReading } = importing;

  async function save() {
    const { fromKm, toKm } = plan.odometer;
    const words = (part) =>
      t(`odometer.lower.${part}`, { from: format.distance(fromKm, 0), to: format.distance(toKm, 0) });
    const isWanted =
      toKm >= fromKm || (await confirm({ title: words('title'), message: words('message'), action: words('action') }));
    if (isWanted) await importing.save().catch(() => toast.error(t('errors.storage')));
  }

  const screen = (content, footer) => (
    <Screen title={t('import.title')} footer={footer}>
      {content}
    </Screen>
  );

  if (!vehicle) return screen(<NoVehicles />);
  if (progress !== null) return screen(<ImportProgress value={progress} isUndoing={Boolean(saved)} />);
  if (saved) return screen(<ImportDone importing={importing} vehicle={vehicle} />);
  if (file && !logbook) return screen(<Loading />);
  if (!file || logbook.problem) {
    return screen(
      <ImportSources fileName={file?.name} problem={logbook?.problem} />,
      // Older browsers never tell of a picker that was closed, so the button does not wait for it.
      <Button icon={FileUp} label={t('import.choose')} onPress={() => void importing.choose()} />,
    );
  }
  return screen(
    <ImportPreview
      importing={importing}
      vehicle={vehicle}
      onVehicle={(vehicleId) => navigation.setParams({ vehicleId })}
    />,
    plan?.groups.length > 0 && (
      <Button label={t('import.save', counted(plan.groups.length))} busy={isReading} onPress={save} />
    ),
  );
}
