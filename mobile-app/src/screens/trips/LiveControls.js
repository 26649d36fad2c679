import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import useTripControls from '../../hooks/trips/useTripControls';

// One button pauses and resumes, so it rests after a tap: a double tap would otherwise undo itself.
const REST_MS = 500;
const withRest = (action) => () => Promise.all([action(), new Promise((resolve) => setTimeout(resolve, REST_MS))]);

export default function LiveControls({ recording, onSavePlace, onStop }) {
  const { t } = useTranslation('trips');
  const { pause, resume } = useTripControls();
  return (
    <>
      <Row align="stretch" style={styles.tall}>
        <Button grow icon={MapPinPlus} label={t('places.save')} onPress={onSavePlace} />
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
const styles = StyleSheet.create({ tall: { minHeight: 58 } });
