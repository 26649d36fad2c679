import { REPORT_REASONS } from '@pahiya/core/community';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/dialogs';
import { useUser } from '../useAccount';
import useAsk from './useAsk';
import useAttempt from './useAttempt';
import { useModerationActions } from './useModeration';
import { usePeopleActions } from './usePeople';

/** Gives `(target, person, onBlocked?)`, the menu entries that report something of a person's and block them. */
export default function useSafetyActions() {
  const { t } = useTranslation('community');
  const user = useUser();
  const ask = useAsk();
  const attempt = useAttempt();
  const { report } = useModerationActions();
  const { setBlocked } = usePeopleActions();

  return (target, { id, handle }, onBlocked) => {
    async function sendReport() {
      const options = REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }));
      const reason = await choose({ title: t('report.title'), message: t('report.message'), options });
      const thanks = ({ isRepeat }) => t(isRepeat ? 'report.repeat' : 'report.done');
      if (reason) await attempt(report({ ...target, reason }), thanks);
    }

    async function block() {
      if ((await ask('block', { handle })) && (await attempt(setBlocked(id, true), t('block.done', { handle }))))
        onBlocked?.();
    }

    return [
      !user.suspended && { label: t(`report.${target.targetType}`), icon: Flag, run: sendReport },
      { label: t('block.named', { handle }), icon: Ban, danger: true, run: block },
    ];
  };
}
