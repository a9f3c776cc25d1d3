import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS: Record<string, { icon: IconName; labelKey: ParseKeys }> = {
  index: { icon: 'book-open', labelKey: 'common.coursesTab' },
  cases: { icon: 'grid', labelKey: 'common.casesTab' },
  camera: { icon: 'camera', labelKey: 'common.cameraTab' },
  journal: { icon: 'bookmark', labelKey: 'common.journalTab' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(route: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name];
        const color = index === state.index ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(labelKey)}
            aria-selected={index === state.index}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="tab" color={color}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: sizes.borderWidth },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
