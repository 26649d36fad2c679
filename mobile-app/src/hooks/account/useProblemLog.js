import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { toast } from '../../components/toast';
import { problemLog } from '../../offline/problems';
import { useServices } from '../useServices';

const linesOf = ({ at, times, place, summary, frames }) => ['', `${at} ${place} ×${times}`, summary, ...frames];

/** The device's `problems`, and ways to `send` them to an app that the owner picks, or to `clear` them. */
export default function useProblemLog() {
  const { t } = useTranslation();
  const { release, diagnostics } = useServices();
  const { problems } = useStore(problemLog);

  function send() {
    const text = [`Pahiya ${release} (${Platform.OS})`, ...problems.flatMap(linesOf)].join('\n');
    return diagnostics.share(text).catch(() => toast.error(t('errors.unknown')));
  }

  return { problems, send, clear: () => problemLog.setState({ problems: [] }) };
}
