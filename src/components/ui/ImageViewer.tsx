import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { colorsByScheme, sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { fitSize } from '@/lib/geometry';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Reveal } from './Reveal';
import { Text } from './Text';

interface ImageViewerProps extends PropsWithChildren {
  aspectRatio: number;
  onClose(): void;
  onTap?(): void;
  /** Replaces the zoom hint. */
  footer?: ReactNode;
}

const FOOTER_HEIGHT = 88;
const MAX_ZOOM_SCALE = 5;

/** Shows `children` full screen with pinch zoom, while mounted. They fill a box of aspectRatio. */
export function ImageViewer({ aspectRatio, onClose, onTap, footer, children }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const insets = useSafeAreaInsets();
  const imageSize = fitSize(aspectRatio, { width, height: height - sizes.headerHeight - FOOTER_HEIGHT });
  return (
    <Overlay onClose={onClose}>
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        <Reveal style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <View style={styles.zoomArea}>
            <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} onTap={onTap}>
              <View style={imageSize}>{children}</View>
            </ResumableZoom>
          </View>
          <View style={styles.footer}>
            {footer ?? (
              <Text variant="caption" align="center">
                {t('common.zoomHint')}
              </Text>
            )}
          </View>
        </Reveal>
      </ColorSchemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  header: { height: sizes.headerHeight, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  zoomArea: { flex: 1, overflow: 'hidden' },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxTextWidth,
    minHeight: FOOTER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.xs,
  },
});
