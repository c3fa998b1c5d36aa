import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { TAB_BAR_HEIGHT } from '../components/screen/TabBarContext';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { ScreenName } from '../screens/routes';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { SCREENS } from './screenTable';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = Math.max(insets.bottom, SPACING.lg) - SPACING.sm;
  return (
    <>
      <View style={[styles.underlay, { height: bottom + TAB_BAR_HEIGHT / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const { entry } = SCREENS[route.name as ScreenName];
          if (!entry) return null;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={entry.label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
                <Icon
                  name={isSelected ? (entry.selectedIcon ?? entry.icon) : entry.icon}
                  size={21}
                  color={color}
                />
              </View>
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {entry.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  underlay: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  bar: {
    position: 'absolute',
    left: 10,
    right: 10,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconFrame: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.card,
  },
  selectedIconFrame: { backgroundColor: colors.tones.indigo.background },
}));
