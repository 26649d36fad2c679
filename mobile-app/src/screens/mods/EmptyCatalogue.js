import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { MOD_CATEGORIES } from '@pahiya/core/mods';
import { explain } from '../../components/dialogs';
import HeroCard from '../../components/HeroCard';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import LogOwnPartButton from './LogOwnPartButton';
import OwnSuggestions from './OwnSuggestions';
import SuggestButton from './SuggestButton';

function Cautions() {
  const { t } = useTranslation('mods');
  return MOD_CATEGORIES.map((category) => (
    <Stack key={category} gap="none">
      <Text variant="strong">{t(`categories.${category}`)}</Text>
      <Text color="quiet">{t(`cautions.${category}`)}</Text>
    </Stack>
  ));
}

export default function EmptyCatalogue({ vehicle }) {
  const { t } = useTranslation('mods');
  return (
    <>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="heading">{t('empty.title')}</Text>
          <Text color="quiet">{t('empty.message')}</Text>
        </Stack>
        <SuggestButton vehicle={vehicle} />
        <LogOwnPartButton kind="outline" vehicle={vehicle} />
      </HeroCard>
      <OwnSuggestions />
      <RowCard>
        <ListRow
          icon={Scale}
          title={t('empty.cautions')}
          subtitle={t('law')}
          onPress={() => explain(t('empty.cautions'), <Cautions />)}
        />
      </RowCard>
    </>
  );
}
