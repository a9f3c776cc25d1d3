import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

interface ScreenProps extends PropsWithChildren {
  /** `none` is for content under the status bar or a native header. An iOS modal already starts below the status bar. */
  topInset?: 'safeArea' | 'modal' | 'none';
}

/** The root of a screen. Footer or ScrollContent applies the bottom inset. */
export function Screen({ topInset = 'safeArea', children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const paddingTop = { safeArea: top, modal: Platform.OS === 'ios' ? 0 : top, none: 0 }[topInset];
  return (
    <View style={{ flex: 1, backgroundColor: colors.background, paddingTop, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}
