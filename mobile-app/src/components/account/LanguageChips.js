import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@pahiya/core/languages';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks/useServices';
import Chip from '../Chip';

/** Each other language in its own script, since whoever needs one may not read the word "Language". */
export default function LanguageChips() {
  const { i18n } = useTranslation();
  const [, setLanguage] = usePreference('language');
  return LANGUAGE_CODES.filter((code) => code !== i18n.language).map((code) => (
    <Chip key={code} label={LANGUAGE_NAMES[code]} onPress={() => setLanguage(code)} />
  ));
}
