import { linesOf, positionOf } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Badge from '../../components/Badge';
import Chip from '../../components/Chip';
import LightStatusBar from '../../components/LightStatusBar';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TripMap from '../../components/trips/TripMap';
import useLocationAccess from '../../hooks/trips/useLocationAccess';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import { useLiveFigures, useRecorderState } from '../../hooks/trips/useRecording';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { makeStyles, space } from '../../theme';
import LiveControls from './LiveControls';
import LiveNotice from './LiveNotice';
import RecordingBadge from './RecordingBadge';
import { SavePlaceSheet } from './SavePlaceSheet';
import TripFigures from './TripFigures';
import { stopwatch } from './wording';

function KeepOpenNote({ isActive }) {
  const { t } = useTranslation('trips');
  const { isHeld } = useStore(useServices().location.screenLock);
  const maySleep = isActive && !isHeld;
  return (
    <Text variant="small" color={maySleep ? 'due' : 'quiet'} align="center">
      {t(maySleep ? 'live.maySleep' : 'live.keepOpen')}
    </Text>
  );
}

export default function LiveTrip({ trip, recording, onStop, onEndAt }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { needsOpenPage } = useLocationAccess();
  const vehicle = useRecord('vehicle', trip.vehicleId);
  const { pins } = usePlacesOf(trip);
  const meter = useRecorderState((state) => state.meter);
  const lines = useMemo(() => linesOf(meter), [meter]);
  const { distanceKm, seconds, isSilent, parkedAt } = useLiveFigures(recording);
  const [isSavingPlace, setSavingPlace] = useState(false);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ScrollView aria-hidden={isSavingPlace} contentContainerStyle={[styles.content, { paddingTop: top }]}>
        <Row between style={styles.header}>
          <Chip
            icon={ChevronDown}
            label={vehicle.model}
            aria-label={t('live.minimise', { name: vehicle.model })}
            onPress={navigation.goBack}
          />
          <RecordingBadge status={recording.status} isSilent={isSilent} />
        </Row>
        <View style={styles.notice}>
          <LiveNotice isSilent={isSilent} parkedAt={parkedAt} onEndAt={onEndAt} />
        </View>
        <View style={styles.map}>
          <TripMap lines={lines} places={pins} marker={positionOf(meter)} style={StyleSheet.absoluteFill} />
          {!lines.length && recording.status === 'active' && <Badge tone="quiet" label={t('live.finding')} />}
        </View>
        <Stack style={[styles.panel, { paddingBottom: space.lg + bottom }]}>
          <TripFigures
            trip={{ ...trip, distanceKm }}
            vehicle={vehicle}
            timeLabel={t('time')}
            time={stopwatch(seconds)}
            isLive
          />
          <LiveControls
            recording={recording}
            onSavePlace={() => setSavingPlace(true)}
            onStop={() => onStop(distanceKm)}
          />
          {needsOpenPage && <KeepOpenNote isActive={recording.status === 'active'} />}
        </Stack>
      </ScrollView>
      {isSavingPlace && <SavePlaceSheet tripId={trip.id} onClose={() => setSavingPlace(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  header: { minHeight: 64, paddingHorizontal: space.lg },
  notice: { paddingHorizontal: space.lg },
  map: { flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  panel: { padding: space.lg, backgroundColor: colors.page },
}));
