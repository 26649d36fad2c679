import { actionsFor } from '@pahiya/core/community';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SectionTitle from '../../components/SectionTitle';
import { useQueue } from '../../hooks/community/useModeration';
import useFormat from '../../hooks/useFormat';
import PagedList from '../../components/PagedList';
import ReviewCard from './ReviewCard';

export default function ReportsTab({ community: { id }, header }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();

  const show = (item) => (
    <ReviewCard item={item} actions={actionsFor(item)}>
      <Banner
        icon={Flag}
        title={t('review.reports', { count: item.reportCount, ago: format.ago(item.reportedAt) })}
        message={item.reasons.map(({ reason }) => t(`reasons.${reason}`)).join(' · ')}
      />
    </ReviewCard>
  );

  const heading = (
    <>
      {header}
      <SectionTitle title={t('review.queue')}>
        <Button kind="link" label={t('review.log')} onPress={() => navigation.navigate('DecisionLog', { id })} />
      </SectionTitle>
    </>
  );

  return (
    <PagedList
      list={useQueue(id)}
      header={heading}
      show={show}
      empty={<EmptyState icon={ShieldCheck} title={t('review.emptyTitle')} message={t('review.empty')} />}
    />
  );
}
