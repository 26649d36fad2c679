import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Loading from '../../components/Loading';
import ProgressCard from '../../components/ProgressCard';
import Screen from '../../components/Screen';
import NoVehicles from '../../components/garage/NoVehicles';
import useImport from '../../hooks/transfer/useImport';
import ImportColumns from './ImportColumns';
import ImportDone from './ImportDone';
import ImportRows from './ImportRows';
import ImportSources from './ImportSources';

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation('transfer');
  const importing = useImport(route.params?.vehicleId, ({ vehicleId, category, amountInr, date, note }) =>
    navigation.navigate(category === 'fuel' ? 'FuelForm' : 'ExpenseForm', {
      vehicleId,
      category,
      amountInr,
      date,
      note,
    }),
  );
  const { source, logbook, rows, progress, saved, vehicle } = importing;
  // The source whose columns the owner has opened. Questions open them too, until they are answered.
  const [inspected, setInspected] = useState(null);
  const showsColumns = Boolean(source) && inspected === source;
  usePreventRemove(showsColumns && Boolean(rows), () => setInspected(null));

  const screen = (content) => <Screen title={t('import.title')}>{content}</Screen>;
  if (!vehicle) return screen(<NoVehicles />);
  if (progress != null) {
    const label = t(saved ? 'import.undoing' : 'import.saving');
    return screen(<ProgressCard label={label} value={progress} note={!saved && t('import.resume')} />);
  }
  if (saved) return screen(<ImportDone importing={importing} />);
  if (source && !logbook) return screen(<Loading />);
  if (!logbook?.asked) return <ImportSources importing={importing} />;
  if (rows && !showsColumns) return <ImportRows importing={importing} onColumns={() => setInspected(source)} />;
  return <ImportColumns importing={importing} onEdit={() => setInspected(source)} onDone={() => setInspected(null)} />;
}
