import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space, TARGET } from '../theme';
import Tappable from './Tappable';
import Text from './Text';

const SCREEN_WIDTH_PER_TAB = 72;

/** `options` are `{ value, label }`. On a narrow screen or with large text, they wrap into rows of at most three. */
export default function SegmentedTabs({ options, value, onChange }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = width < options.length * SCREEN_WIDTH_PER_TAB * fontScale;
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
            style={[styles.tab, isCrowded && styles.third, isActive && styles.active]}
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
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  third: { minWidth: '30%' },
  active: { backgroundColor: colors.card },
}));
