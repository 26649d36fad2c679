import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import LegalText from '../../components/account/LegalText';

/** The Terms and Privacy routes. */
export default function LegalScreen({ route }) {
  const { t } = useTranslation();
  const name = route.name.toLowerCase();
  return (
    <Screen title={t(`legal:${name}.title`)}>
      <LegalText name={name} />
    </Screen>
  );
}
