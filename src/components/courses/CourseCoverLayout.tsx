import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { ContentImage } from '../ui/ContentImage';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Reveal } from '../ui/Reveal';
import { Screen } from '../ui/Screen';

const COVER_HEIGHT_FRACTION = 0.36;

/** A screen with an edge-to-edge cover: above the content, or beside it on a tablet in landscape. */
export function CourseCoverLayout({
  imageId,
  footer,
  children,
}: PropsWithChildren<{ imageId: string; footer: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, isWide } = useLayout();
  const { top } = useSafeAreaInsets();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const coverHeight = top + height * COVER_HEIGHT_FRACTION;
  const barHeight = top + sizes.headerHeight;
  return (
    <Screen topInset="none">
      <View style={styles.row}>
        {isWide && <ContentImage imageId={imageId} style={styles.pane} />}
        <View style={[styles.pane, isWide && { paddingTop: top }]}>
          <ScrollView
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - barHeight)}
          >
            {!isWide && <ContentImage imageId={imageId} style={{ height: coverHeight }} />}
            <View style={styles.content}>{children}</View>
          </ScrollView>
          <Footer>{footer}</Footer>
        </View>
        {/* Keeps the status bar legible over a cover of any lightness. */}
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          style={[styles.statusBarScrim, { height: 2 * top }]}
        />
        {isCoverHidden && !isWide && (
          <Reveal
            style={[styles.bar, { height: barHeight, backgroundColor: colors.background, borderColor: colors.border }]}
          />
        )}
        <IconButton
          variant="floating"
          icon="chevron-left"
          label={t('common.back')}
          onPress={goBack}
          style={[styles.back, { top }]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxTextWidth + 2 * spacing.lg, padding: spacing.lg },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.55, pointerEvents: 'none' },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, borderBottomWidth: sizes.borderWidth },
  back: { position: 'absolute', left: spacing.gutter, marginTop: (sizes.headerHeight - sizes.touchTarget) / 2 },
});
