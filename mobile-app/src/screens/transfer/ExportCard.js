import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@pahiya/core/money';
import Button from '../../components/Button';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import { toast } from '../../components/toast';

const sizeOf = (bytes) =>
  bytes < 1e6
    ? { value: formatNumber(Math.ceil(bytes / 1e3)), unit: 'kB' }
    : { value: formatNumber(bytes / 1e6, 1, { padded: true }), unit: 'MB' };

/** An export on its way, or ready. */
export default function ExportCard({ exporting: { step, bytes = 0, file, cancel, share, saveCopy } }) {
  const { t } = useTranslation('transfer');
  const save = async () => (await saveCopy()) && toast.success(t('saved'));
  return (
    <HeroCard>
      <Figure
        size="figure"
        label={t(`export.steps.${step}`)}
        note={file?.name ?? t('export.stay')}
        {...sizeOf(file?.size ?? bytes)}
      />
      {!file && <Button kind="plain" label={t('cancel')} onPress={cancel} />}
      {file && !saveCopy && <Button icon={Download} label={t('export.again')} onPress={share} />}
      {file && saveCopy && (
        <>
          <Button icon={FolderDown} label={t('export.saveCopy')} onPress={save} />
          <Button kind="outline" icon={Share2} label={t('export.share')} onPress={share} />
        </>
      )}
    </HeroCard>
  );
}
