import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABS } from './tabs';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/theme';
import { fonts } from '../../components/theme/typography';
import { Touchable } from '../../components/Touchable';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(name: string, isSelected: boolean): void {
    // On this event, the selected tab's stack returns to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={() => selectTab(name, isSelected)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.accent : colors.surface },
              ]}
            >
              <Icon name={icon} color={isSelected ? 'onAccent' : 'textSecondary'} />
            </View>
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, !isSelected && styles.unselectedLabel]}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
  unselectedLabel: { fontFamily: fonts.medium },
});
