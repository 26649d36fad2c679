import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Dot from '../components/Dot';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import Text from '../components/Text';
import useHasNewActivity from '../hooks/activity/useHasNewActivity';
import TripBar from '../screens/trips/TripBar';
import { BORDER, makeStyles, space } from '../theme';

const DOT_ID = 'tab-dot';

const Tab = memo(function Tab({ icon, route, isActive, hasDot, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isActive ? 'link' : 'quiet';

  function open() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      style={styles.tab}
      onPress={open}
      {...(hasDot && { accessibilityHint: t('activity:hasNew'), 'aria-describedby': DOT_ID })}
    >
      <View>
        <Icon icon={icon} color={color} size={22} />
        {hasDot && <Dot id={DOT_ID} aria-hidden aria-label={t('activity:hasNew')} style={styles.dot} />}
      </View>
      <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`tabs.${route.name}`)}
      </Text>
    </Tappable>
  );
});

export default function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const hasNewActivity = useHasNewActivity();
  return (
    <View>
      <TripBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.map(({ name, icon }, index) => (
          <Tab
            key={name}
            icon={icon}
            route={state.routes[index]}
            isActive={state.index === index}
            hasDot={name === 'Community' && hasNewActivity}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: BORDER, borderColor: colors.hairline },
  dot: { top: -2, right: -7 },
  tab: { flexGrow: 1, minWidth: 52, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
