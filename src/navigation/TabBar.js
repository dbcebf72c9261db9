import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components';
import { createThemedStyles, spacing } from '../theme';
import { TABS } from './tabs';

const MAX_LABEL_SCALE = 1.15;

function useNoBadge() {
  return 0;
}

function TabButton({ tab: { name, icon, useBadgeCount = useNoBadge }, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const label = t(`navigation.tabs.${name}`);
  const color = isActive ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('navigation.tabWithBadge', { label, badgeCount }) : label}
      aria-selected={isActive}
      style={styles.tab}
      onPress={onPress}
    >
      {isActive && <View style={styles.indicator} />}
      <View>
        <Icon name={isActive ? icon : `${icon}-outline`} size="large" color={color} />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 32,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -7, left: 19 },
}));
