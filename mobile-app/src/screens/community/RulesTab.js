import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Text from '../../components/Text';

const NO_ROWS = [];

export default function RulesTab({ community, header }) {
  const { t } = useTranslation('community');
  const rules = community.rules ? (
    <Card>
      <Text selectable>{community.rules}</Text>
    </Card>
  ) : (
    <EmptyState icon={ScrollText} title={t('page.noRulesTitle')} message={t('page.noRules')} />
  );
  return <List header={header} data={NO_ROWS} renderItem={null} empty={rules} />;
}
