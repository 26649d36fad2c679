import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import useBusy from '../useBusy';
import { useServices } from '../useServices';
import useAttempt from './useAttempt';

/** Gives `[card, share]`: a ref for a view, and a function that hands its picture to other apps. */
export default function useShareCard() {
  const { t } = useTranslation('community');
  const { shareFile } = useServices();
  const card = useRef(null);
  const attempt = useAttempt();

  async function handOver() {
    const uri = await captureRef(card, {
      format: 'png',
      result: Platform.select({ web: 'data-uri', default: 'tmpfile' }),
    });
    await shareFile({ uri, name: 'pahiya-trip-story.png', mimeType: 'image/png', title: t('kinds.tripStory') });
  }

  const [, share] = useBusy(() => attempt(handOver()));
  return [card, share];
}
