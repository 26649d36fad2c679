import { gloveboxOf } from '@pahiya/core/papers';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import GoneScreen from '../../components/GoneScreen';
import LightStatusBar from '../../components/LightStatusBar';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import { ON_DEVICE, useWhereIs } from '../../hooks/papers/useCopyFiles';
import useCopySource from '../../hooks/papers/useCopySource';
import { usePapers } from '../../hooks/papers/usePapers';
import usePaperWords from '../../hooks/papers/usePaperWords';
import { useServices } from '../../hooks/useServices';
import { Scheme } from '../../theme';
import PhotoPager, { PagerArrows } from '../photos/PhotoPager';
import CopyImage from './CopyImage';
import ValidityBadge from './ValidityBadge';

function PdfPage({ paper, id }) {
  const { t } = useTranslation('papers');
  const { openFile } = useServices();
  const source = useCopySource(id);
  const open = () =>
    openFile({ uri: source.uri, name: `${paper.type}.pdf`, mimeType: 'application/pdf' }).catch(() =>
      toast.error(t('pdf.failed')),
    );
  return (
    <EmptyState icon={FileText} title={paper.issuer ?? t('pdf.title')} message={t('pdf.message')}>
      <Button label={t('pdf.open')} disabled={!source} onPress={() => void open()} />
    </EmptyState>
  );
}

function CopyPage({ paper, copy, isOpen, onShape }) {
  const { t } = useTranslation('papers');
  const words = usePaperWords();
  const where = useWhereIs()(copy);
  const isHere = ON_DEVICE.includes(where);
  if (isHere && copy.format === 'jpg') {
    const onLoad = ({ source }) => onShape(source);
    return (
      <CopyImage id={copy.id} label={words.name(paper)} contentFit="contain" onLoad={onLoad} style={styles.page} />
    );
  }
  return (
    <View style={styles.page}>
      {isHere && isOpen && <PdfPage paper={paper} id={copy.id} />}
      {!isHere && <EmptyState icon={CloudDownload} title={t('notHere')} message={t(`where.${where}`)} />}
    </View>
  );
}

/** Full screen, from the copy `id` on: the copies of one `paperId`, or of all that go with a `vehicleId`. */
export default function PaperViewerScreen({ navigation, route }) {
  const { t } = useTranslation('papers');
  const words = usePaperWords();
  const { id, paperId, vehicleId } = route.params ?? {};
  const all = usePapers();
  const papers = paperId ? all.filter((one) => one.id === paperId) : gloveboxOf(all, vehicleId).current;
  const pages = papers.flatMap((paper) => paper.copies.map((copy) => ({ paper, copy })));
  if (!pages.length) return <GoneScreen />;

  const ids = pages.map((page) => page.copy.id);
  const index = Math.max(0, ids.indexOf(id));
  const { paper, copy } = pages[index];
  const turnTo = (page) => navigation.setParams({ id: ids[page] });
  const withCopies = papers.filter(({ copies }) => copies.length);
  const total = paper.copies.length;
  const place = total > 1 && t('photos:viewer.place', { place: paper.copies.indexOf(copy) + 1, total });

  const footer = (
    <>
      <Row between>
        <Text variant="strong" grow>
          {[paper.number, words.validity(paper), place].filter(Boolean).join(' · ')}
        </Text>
        <ValidityBadge paper={paper} />
      </Row>
      {withCopies.length > 1 && (
        <Row wrap role="tablist" gap="xs">
          {withCopies.map((one) => (
            <Chip
              key={one.id}
              role="tab"
              aria-selected={one === paper}
              selected={one === paper}
              label={words.name(one)}
              onPress={() => navigation.setParams({ id: one.copies[0].id })}
            />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Scheme value="dark">
      <LightStatusBar />
      <Screen
        title={words.name(paper)}
        scrolls={false}
        actions={<PagerArrows ids={ids} index={index} onTurn={turnTo} />}
        footer={footer}
      >
        <PhotoPager
          ids={ids}
          index={index}
          onTurn={turnTo}
          renderPage={(page, props) => <CopyPage {...pages[page]} {...props} />}
        />
      </Screen>
    </Scheme>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
