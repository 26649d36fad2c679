import { MAX_COPY_MB } from '@pahiya/core/papers';
import Camera from 'lucide-react-native/icons/camera';
import FilePlus from 'lucide-react-native/icons/file-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useAddCopies from '../../hooks/papers/useAddCopies';
import { space } from '../../theme';

const SOURCES = { camera: Camera, library: ImagePlus, pdf: FilePlus };

export default function AddCopyButtons({ paper }) {
  const { t } = useTranslation('papers');
  const { add, problem, isStoring } = useAddCopies(paper);
  return (
    <>
      {problem && <Banner tone="bad" message={problem} />}
      <Row role="group" aria-label={t('addCopy')} align="stretch">
        {Object.entries(SOURCES).map(([from, icon]) => (
          <Card key={from} style={styles.tile} disabled={isStoring} onPress={() => add(from)}>
            <Icon icon={icon} color="link" size={24} />
            <Text variant="tag" align="center">
              {t(`from.${from}`)}
            </Text>
          </Card>
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {isStoring ? t('storing') : t('copiesHint', { limit: MAX_COPY_MB })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
});
