import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import OwnSuggestions from './OwnSuggestions';
import SuggestButton from './SuggestButton';

export default function ModSuggestionsScreen() {
  const { t } = useTranslation('mods');
  return (
    <Screen title={t('suggestions.title')} footer={<SuggestButton />}>
      <Text color="quiet">{t('empty.message')}</Text>
      <OwnSuggestions />
    </Screen>
  );
}
