import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { useToastsAtTop } from '@/hooks/useToastPlacement';

/**
 * Covers the window while mounted. On iOS it presents no view controller, so it also works above a modal screen, and a
 * picker or share sheet can open in the same event that closes it.
 */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose(): void }>): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  useToastsAtTop();

  // Fabric would otherwise flatten this view, and VoiceOver's escape gesture would reach no handler.
  const content = (
    <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
