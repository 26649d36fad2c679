import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pause from 'lucide-react-native/icons/pause';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useDropPin } from '../../hooks/trips/usePlaces';
import useTripControls from '../../hooks/trips/useTripControls';

// A button rests after a tap: a double tap would otherwise undo a pause, or drop two pins.
const REST_MS = 500;
const withRest = (action) => () => Promise.all([action(), new Promise((resolve) => setTimeout(resolve, REST_MS))]);

export default function LiveControls({ recording, onSavePlace, onStop }) {
  const { t } = useTranslation('trips');
  const { pause, resume } = useTripControls();
  const dropPin = useDropPin(recording.tripId);
  return (
    <>
      <Row align="stretch" style={styles.tallest}>
        <Button grow icon={Pin} label={t('places.dropPin')} onPress={withRest(dropPin)} />
        <Button grow kind="outline" icon={MapPinPlus} label={t('places.save')} onPress={onSavePlace} />
      </Row>
      <Row align="stretch" style={styles.tall}>
        {recording.status === 'paused' ? (
          <Button grow kind="outline" icon={Play} label={t('live.resume')} onPress={withRest(resume)} />
        ) : (
          <Button grow kind="plain" icon={Pause} label={t('live.pause')} onPress={withRest(pause)} />
        )}
        <Button grow kind="danger" icon={Square} label={t('live.stop')} onPress={onStop} />
      </Row>
    </>
  );
}

// Tall enough for a gloved thumb.
const styles = StyleSheet.create({ tall: { minHeight: 58 }, tallest: { minHeight: 76 } });
