import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@pahiya/core/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks/useServices';
import Chip from '../Chip';
import { choose } from '../dialogs';

/** With one other language the chip switches to it. With more it offers them. */
export default function LanguageChip() {
  const { t, i18n } = useTranslation('account');
  const [, setLanguage] = usePreference('language');
  const title = t('settings.language');
  const options = LANGUAGE_CODES.filter((code) => code !== i18n.language).map((code) => ({
    value: code,
    label: LANGUAGE_NAMES[code],
  }));
  const onlyOther = options.length === 1 ? options[0] : null;

  async function change() {
    const code = onlyOther?.value ?? (await choose({ title, options }));
    if (code) await setLanguage(code);
  }

  return <Chip icon={Languages} label={onlyOther?.label ?? title} onPress={change} />;
}
