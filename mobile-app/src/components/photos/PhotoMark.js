import { View } from 'react-native';
import { makeStyles, radius, useColors } from '../../theme';
import Icon from '../Icon';

const INK = { scrim: 'knob', action: 'onAction', badTint: 'bad' };

/** A small round sign that can be read on any photo. `ground` is a key of INK. */
export default function PhotoMark({ icon, ground = 'scrim' }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, !icon && styles.empty, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon icon={icon} color={INK[ground]} size={15} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  empty: { borderWidth: 2, borderColor: colors.knob },
}));
