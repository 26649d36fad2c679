import { legalTitle } from '@pahiya/core/legal';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import LegalText from '../../components/account/LegalText';

/** The Terms and Privacy routes. */
export default function LegalScreen({ route }) {
  const { i18n } = useTranslation();
  const name = route.name.toLowerCase();
  return (
    <Screen title={legalTitle(name, i18n.language)}>
      <LegalText name={name} />
    </Screen>
  );
}
