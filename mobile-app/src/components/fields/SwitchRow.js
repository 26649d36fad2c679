import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import ListRow from '../ListRow';

/** A row that is one switch from end to end. */
export default function SwitchRow({ label, hint, icon, value, onChange }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      aria-label={label}
      accessibilityHint={hint}
      icon={icon}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  knob: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.knob },
}));
