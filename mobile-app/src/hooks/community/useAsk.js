import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';

/** Gives `ask(key, values)`, which confirms a grave step with the `title`, `message` and `action` under a key. */
export default function useAsk() {
  const { t } = useTranslation('community');
  return (key, values) =>
    confirm({
      title: t(`${key}.title`, values),
      message: t(`${key}.message`, values),
      action: t(`${key}.action`),
      danger: true,
    });
}
