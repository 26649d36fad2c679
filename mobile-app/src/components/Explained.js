import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';

/** A figure whose working opens on a tap. A caption is as easy to tap, but takes no more room than its one line. */
export default function Explained({ isCaption, children, ...props }) {
  return (
    <Tappable style={[styles.row, isCaption && styles.caption]} {...props}>
      <View style={styles.figure}>{children}</View>
      <Icon icon={Info} size={16} color="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  caption: { marginVertical: -space.md, paddingVertical: space.md },
  figure: { flexShrink: 1 },
});
