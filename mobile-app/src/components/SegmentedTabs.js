import { View } from 'react-native';
import { makeStyles, radius, TARGET } from '../theme';
import Tappable from './Tappable';
import Text from './Text';

/** `options` are `{ value, label }`. They wrap when they do not fit, so that none is hidden. */
export default function SegmentedTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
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
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md, backgroundColor: colors.hairline },
  tab: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  active: { backgroundColor: colors.card },
}));
