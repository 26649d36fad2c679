import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useLiveFigures, useRecorderState, useRecording } from '../../hooks/trips/useRecording';
import useFormat from '../../hooks/useFormat';
import { makeStyles, Scheme, space } from '../../theme';
import RecordingBadge from './RecordingBadge';
import { dotted, stopwatch } from './wording';

function RecordingBar({ recording }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const { distanceKm, seconds, isSilent, parkedAt } = useLiveFigures(recording);
  const interruptedAt = useRecorderState((state) => state.interruptedAt);
  return (
    <Tappable aria-label={t('live.open')} style={styles.bar} onPress={() => navigation.navigate('TripLive')}>
      <Scheme value="dark">
        <RecordingBadge status={recording.status} isSilent={isSilent} mayBeOver={Boolean(parkedAt ?? interruptedAt)} />
        <Text variant="name" grow>
          {dotted(format.distance(distanceKm), stopwatch(seconds))}
        </Text>
        <Icon icon={ChevronRight} color="quiet" />
      </Scheme>
    </Tappable>
  );
}

/** The trip in progress, above the tabs. */
export default function TripBar() {
  const recording = useRecording();
  return recording ? <RecordingBar recording={recording} /> : null;
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.hero,
  },
}));
