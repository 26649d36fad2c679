import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CardSlice from '../../components/CardSlice';
import ListRow from '../../components/ListRow';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import useFormat from '../../hooks/useFormat';
import { jobNames, kilometresOf } from '../../libs/service/visitWords';
import { iconOf } from './looks';

/** The visit at `index` of a list of `services`. */
export default function ServiceRow({ services, index, showsCost = true }) {
  const { t } = useTranslation('service');
  const [navigation, format] = [useNavigation(), useFormat()];
  const service = services[index];
  const logger = useLoggerName()(service);
  const { id, type, date, workshop, notes, costInr } = service;
  // "Other work" says nothing by itself.
  const facts = [
    format.date(date),
    kilometresOf(t, format, service),
    workshop,
    type === 'other' && !service.title && notes,
    logger,
  ];
  return (
    <CardSlice first={index === 0} last={index === services.length - 1}>
      <ListRow
        testID="service"
        icon={iconOf(type)}
        title={jobNames(t, service)}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('MaintenanceForm', { id })}
        trailing={
          <>
            <SyncMark id={id} />
            {showsCost && costInr != null && <Text variant="name">{format.inr(costInr)}</Text>}
          </>
        }
      />
    </CardSlice>
  );
}
