import { ScrollView } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../theme';
import Tappable from './Tappable';
import Text from './Text';

/** `options` are `{ value, label }`. They scroll sideways when they do not fit. */
export default function SegmentedTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isActive && styles.active]}
          >
            <Text variant={options.length > 3 ? 'tag' : 'strong'} color={isActive ? 'text' : 'quiet'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radius.md, backgroundColor: colors.hairline },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: space.xs,
    borderColor: colors.hairline,
  },
  active: { backgroundColor: colors.card },
}));
