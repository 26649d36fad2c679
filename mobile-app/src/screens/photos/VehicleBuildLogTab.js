import { buildTotal } from '@pahiya/core/buildLog';
import { monthOf, newestFirst } from '@pahiya/core/dates';
import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import List from '../../components/List';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords } from '../../hooks/useRecords';
import BuildEntryRow from './BuildEntryRow';

export default function VehicleBuildLogTab({ vehicle, header }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const format = useFormat();
  const linked = useLinkedRecords('buildEntry', 'vehicleId', vehicle.id);
  const entries = useMemo(() => [...linked].sort(newestFirst), [linked]);

  const add = (
    <Button
      icon={Plus}
      label={t('build.add')}
      onPress={() => navigation.navigate('BuildEntryForm', { vehicleId: vehicle.id })}
    />
  );
  const total = entries.length > 0 && (
    <HeroCard>
      <Figure
        testID="build-total"
        size="figure"
        label={t('build.total')}
        value={format.inr(buildTotal(entries))}
        note={t('build.since', { count: entries.length, month: format.month(monthOf(entries.at(-1).date)) })}
      />
      {add}
    </HeroCard>
  );

  return (
    <List
      joined
      header={
        <>
          {header}
          {total}
        </>
      }
      data={entries}
      renderItem={({ item, index }) => (
        <BuildEntryRow isEditable entry={item} first={index === 0} last={index === entries.length - 1} />
      )}
      empty={
        <EmptyState icon={Hammer} title={t('build.empty.title')} message={t('build.empty.message')}>
          {add}
        </EmptyState>
      }
    />
  );
}
