import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useDecisions } from '../../hooks/community/useModeration';
import useFormat from '../../hooks/useFormat';
import PagedList from '../../components/PagedList';
import ReviewCard from './ReviewCard';

export default function DecisionLogScreen({ route }) {
  const { t } = useTranslation('community');
  const format = useFormat();

  function show(item) {
    const { action, actor, content, reason, createdAt } = item;
    const title = [t(`decide.${action}.done`), actor && `@${actor.handle}`, format.ago(createdAt)]
      .filter(Boolean)
      .join(' · ');
    return (
      <ReviewCard item={item} actions={content?.status === 'visible' ? [] : ['restore']}>
        <Banner tone="quiet" icon={ShieldCheck} title={title} message={reason} />
      </ReviewCard>
    );
  }

  return (
    <Screen title={t('review.log')} scrolls={false}>
      <PagedList
        list={useDecisions(route.params.id)}
        show={show}
        empty={<EmptyState icon={ScrollText} title={t('review.noLogTitle')} message={t('review.noLog')} />}
      />
    </Screen>
  );
}
