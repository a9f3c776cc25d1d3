import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { Size } from '@/lib/catalogue/schemas/primitives';

import { ScrollContent } from '../ui/ScrollContent';
import { SplitLayout } from '../ui/SplitLayout';
import { Text } from '../ui/Text';

export interface StepHeadingProps {
  overline?: string;
  title: string;
}

interface StepLayoutProps extends StepHeadingProps, PropsWithChildren {
  /** Renders the step's images or canvas, no larger than maxSize. */
  renderMedia?(maxSize: Size): ReactNode;
}

const HEADER_AND_FOOTER_HEIGHT = sizes.headerHeight + sizes.buttonHeight + spacing.lg;
/** In one column, the media leaves the rest of the visible height for the text. */
const MEDIA_HEIGHT_FRACTION = 0.72;

export function StepHeading({ overline, title }: StepHeadingProps): ReactNode {
  // A screen reader's focus stays on Continue, so it would not otherwise report the new step.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View style={styles.heading}>
      {overline !== undefined && <Text variant="overline">{overline}</Text>}
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </View>
  );
}

/** One step of the player: one column, or the media beside the text on a tablet in landscape. */
export function StepLayout({ overline, title, renderMedia, children }: StepLayoutProps): ReactNode {
  const { height, mainPaneSize, mediaWidth, isTablet, isWide } = useLayout();
  const visibleHeight = height - HEADER_AND_FOOTER_HEIGHT;
  const heading = <StepHeading overline={overline} title={title} />;

  if (isWide && renderMedia) {
    return (
      <SplitLayout mainPane={renderMedia({ width: mainPaneSize.width, height: visibleHeight - spacing.md })}>
        <ScrollContent columnStyle={styles.centeredColumn}>
          {heading}
          {children}
        </ScrollContent>
      </SplitLayout>
    );
  }

  const media = renderMedia && (
    <View style={[styles.media, { width: mediaWidth }]}>
      {renderMedia({ width: mediaWidth, height: visibleHeight * MEDIA_HEIGHT_FRACTION })}
    </View>
  );
  return (
    <ScrollContent columnStyle={[styles.column, isTablet && styles.centeredColumn]}>
      {heading}
      {media}
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  column: { paddingTop: spacing.sm },
  centeredColumn: { justifyContent: 'center' },
  media: { alignSelf: 'center', alignItems: 'center' },
});
