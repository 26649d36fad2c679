import { isLoggedBy, mayApply } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import SyncMark from '../../components/SyncMark';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import PhotoStrip from '../../components/photos/PhotoStrip';
import useBuildEntryMenu from '../../hooks/photos/useBuildEntryMenu';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import { useAccount } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { makeStyles, radius, space, TARGET } from '../../theme';

function OwnerControls({ entry }) {
  const { t } = useTranslation('photos');
  const openMenu = useBuildEntryMenu(entry);
  return (
    <>
      <SyncMark id={entry.id} />
      <IconButton icon={EllipsisVertical} label={t('build.menu', { title: entry.title })} onPress={openMenu} />
    </>
  );
}

/** One step of a build's timeline, in its owner's garage, where it `isEditable`, or on a public vehicle. */
export default function BuildEntryRow({ entry, isEditable, first, last }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const format = useFormat();
  const { id, title, date, costInr, notes, modId } = entry;
  const account = useAccount();
  const logger = useLoggerName()(entry);
  const photoIds = entry.photoIds.filter(
    (one) => isLoggedBy(entry, account.id) || account.state.getState().tables.photo?.has(one),
  );
  const part = entry.part === title ? null : entry.part;
  const Heading = isEditable ? Tappable : View;
  const edit = () => navigation.navigate('BuildEntryForm', { id });

  return (
    <Row testID="build-entry" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.above, !first && styles.line]} />
        <View style={styles.dot} />
        {!last && <View style={[styles.below, styles.line]} />}
      </View>
      <Card style={styles.card}>
        <Row gap="none" style={styles.head}>
          <Heading style={styles.title} {...(isEditable && { onPress: edit })}>
            <Text variant="label" color="quiet">
              {[format.day(date), costInr && format.inr(costInr), isEditable && logger].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="name">{title}</Text>
          </Heading>
          {isEditable && mayApply({ type: 'buildEntry' }, entry, account.id) && <OwnerControls entry={entry} />}
        </Row>
        {Boolean(notes) && <Text>{notes}</Text>}
        <PhotoStrip ids={photoIds} />
        {modId ? (
          <Row>
            <Chip
              role="link"
              icon={Sparkles}
              trailingIcon={ChevronRight}
              label={part ?? t('build.seeMod')}
              onPress={() => navigation.navigate('ModDetail', { id: modId })}
            />
          </Row>
        ) : (
          Boolean(part) && <Badge tone="link" label={part} />
        )}
      </Card>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { alignItems: 'center' },
  above: { height: space.lg },
  below: { flex: 1 },
  line: { width: 2, backgroundColor: colors.glow },
  dot: { width: space.md, height: space.md, borderRadius: radius.full, backgroundColor: colors.action },
  card: { flex: 1, gap: space.sm, marginBottom: space.md },
  head: { marginRight: -space.sm },
  title: { flex: 1, minHeight: TARGET },
}));
