import { StyleSheet, View } from 'react-native';
import { radius, space, TINT_OF, useColors } from '../theme';
import Text from './Text';

/** `tone` is 'good', 'due', 'bad', 'link' or 'quiet'. */
export default function Badge({ label, tone = 'good' }) {
  return (
    <View style={styles.place}>
      <View style={[styles.badge, { backgroundColor: useColors()[TINT_OF[tone]] }]}>
        <Text variant="tag" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.md },
});
