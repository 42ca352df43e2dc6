import { colors, Icon, type IconSource, radius, Row, spacing, Text, Touchable } from '@courlis/ui';
import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function buildTabOptions(title: string, icon: IconSource): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon source={icon} color={focused ? 'primary' : 'textTertiary'} />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <Row
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = state.index === index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options?.title}
            aria-selected={focused}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            style={[styles.tab, focused && styles.focusedTab]}
          >
            {options?.tabBarIcon?.({ focused, color: colors.primary, size: 20 })}
            <Text
              color={focused ? 'primary' : 'textTertiary'}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  focusedTab: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryFill },
  label: { fontSize: 10, lineHeight: 13, letterSpacing: 0.4, textTransform: 'uppercase' },
});
