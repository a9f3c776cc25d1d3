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
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';

interface CourseCoverLayoutProps extends PropsWithChildren {
  imageId: string;
  /** Shown in the top bar once the content's own title has scrolled under it. */
  title: string;
  footer: ReactNode;
}

const COVER_HEIGHT_FRACTION = 0.36;
/** From the bottom of the cover to the bottom of the content's title. */
const TITLE_OFFSET = 80;

/** A screen with an edge-to-edge cover: above the content, or beside it on a tablet in landscape. */
export function CourseCoverLayout({ imageId, title, footer, children }: CourseCoverLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, isWide } = useLayout();
  const { top } = useSafeAreaInsets();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const coverHeight = top + height * COVER_HEIGHT_FRACTION;
  const barHeight = top + sizes.headerHeight;

  function updateBar(scrollOffset: number): void {
    setIsCoverHidden(scrollOffset > coverHeight - barHeight);
    setIsTitleHidden(scrollOffset > coverHeight - barHeight + TITLE_OFFSET);
  }

  return (
    <Screen topInset="none">
      <View style={styles.row}>
        {isWide && <ContentImage imageId={imageId} style={styles.pane} />}
        <View style={[styles.pane, isWide && { paddingTop: top }]}>
          {isWide ? (
            <ScrollContent columnStyle={{ paddingTop: spacing.lg }}>{children}</ScrollContent>
          ) : (
            <ScrollView scrollEventThrottle={32} onScroll={({ nativeEvent }) => updateBar(nativeEvent.contentOffset.y)}>
              <ContentImage imageId={imageId} style={{ height: coverHeight }} />
              <View style={styles.content}>{children}</View>
            </ScrollView>
          )}
          <Footer>{footer}</Footer>
        </View>
        {/* Keeps the status bar legible over a cover of any lightness. */}
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          style={[styles.statusBarScrim, { height: 2 * top }]}
        />
        {isCoverHidden && !isWide && (
          <Reveal
            style={[
              styles.bar,
              { height: barHeight, paddingTop: top, backgroundColor: colors.background, borderColor: colors.border },
            ]}
          >
            {isTitleHidden && (
              <Reveal aria-hidden>
                <Text variant="label" align="center" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
              </Reveal>
            )}
          </Reveal>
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
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.md,
    borderBottomWidth: sizes.borderWidth,
  },
  back: { position: 'absolute', left: spacing.gutter, marginTop: (sizes.headerHeight - sizes.touchTarget) / 2 },
});
