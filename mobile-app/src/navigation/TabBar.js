import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import Text from '../components/Text';
import TripBar from '../screens/trips/TripBar';
import { BORDER, makeStyles, space } from '../theme';

const Tab = memo(function Tab({ icon, route, isActive, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isActive ? 'link' : 'quiet';

  function open() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Tappable role="tab" aria-selected={isActive} style={styles.tab} onPress={open}>
      <Icon icon={icon} color={color} size={22} />
      <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(`tabs.${route.name}`)}
      </Text>
    </Tappable>
  );
});

export default function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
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
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: BORDER, borderColor: colors.hairline },
  tab: { flexGrow: 1, minWidth: 52, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
