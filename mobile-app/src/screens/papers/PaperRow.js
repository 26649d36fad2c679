import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import usePaperWords from '../../hooks/papers/usePaperWords';
import useAgenda from '../../hooks/service/useAgenda';
import useReminderWords from '../../hooks/service/useReminderWords';
import { iconOf } from '../service/looks';
import ValidityBadge from './ValidityBadge';

export default function PaperRow({ paper, offersCopy }) {
  const { t } = useTranslation('papers');
  const navigation = useNavigation();
  const words = usePaperWords();
  const { detail } = useReminderWords();
  const { id, type, reminder, copies } = paper;
  const snoozed = useAgenda().find((item) => item.id === reminder?.id && item.isSnoozed);
  const facts = [
    snoozed ? detail(snoozed) : words.validity(paper),
    type === 'licence' ? t('onlyYou') : paper.number,
    !copies.length && t('noCopy'),
  ];
  const offer = offersCopy && !copies.length && (
    <Text variant="strong" color="link">
      {t('addCopy')}
    </Text>
  );
  return (
    <ListRow
      testID="paper"
      icon={iconOf(type)}
      title={words.name(paper)}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.push('Paper', { id })}
      trailing={
        <>
          <SyncMark id={reminder?.id ?? id} />
          <ValidityBadge paper={paper} whenCalm={offer} />
        </>
      }
    />
  );
}
