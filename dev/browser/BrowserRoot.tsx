import './nativeBehavior.css';

import { use, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

import { DevApp } from '../menu/DevApp';
import { startBrowserSession } from './automation';

const environmentPromise = startBrowserSession();

/** The dev menu opens from a bar above the app. Automated browsers omit the bar. */
export default function BrowserRoot(): ReactNode {
  const environment = use(environmentPromise);
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={{ flex: 1 }}>
      {!navigator.webdriver && (
        <Pressable
          role="button"
          onPress={() => setIsMenuOpen(true)}
          style={{ padding: spacing.xs, backgroundColor: colors.text }}
        >
          <Text variant="overline" color="background" align="center">
            Dev menu
          </Text>
        </Pressable>
      )}
      <DevApp environment={environment} isMenuOpen={isMenuOpen} onCloseMenu={() => setIsMenuOpen(false)} />
    </View>
  );
}
