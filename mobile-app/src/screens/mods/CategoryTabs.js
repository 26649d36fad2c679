import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MOD_CATEGORIES } from '@pahiya/core/mods';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { makeStyles, space, TARGET } from '../../theme';

export default function CategoryTabs({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('mods');
  const track = useRef(null);
  // A link or a reload can start on a category that is out of sight.
  const reveal = ({ nativeEvent }) =>
    track.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 3 * TARGET), animated: false });

  return (
    <ScrollView
      ref={track}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.tabs}
    >
      {[undefined, ...MOD_CATEGORIES].map((category) => {
        const isActive = category === value;
        const name = category ?? 'all';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isActive}
            onLayout={(event) => isActive && reveal(event)}
            onPress={() => onChange(category)}
            style={styles.tab}
          >
            <Text
              variant="strong"
              color={isActive ? 'text' : 'quiet'}
              style={[styles.label, isActive && styles.active]}
            >
              {t(`categories.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0 },
  tabs: { paddingHorizontal: space.xs },
  tab: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  label: { paddingVertical: space.xs, borderBottomWidth: 2, borderColor: colors.page },
  active: { borderColor: colors.action },
}));
