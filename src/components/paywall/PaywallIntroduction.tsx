import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { hasEntitlement, MEMBERSHIP_ID } from '@/lib/billing/entitlement';
import type { Course } from '@/lib/catalogue/schemas/course';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { StampFan } from '../ui/StampFan';
import { Text } from '../ui/Text';
import type { PaywallProps } from './Paywall';

const PREVIEW_COUNT = 3;
const STAMP_WIDTH_PER_SCREEN_HEIGHT = 0.135;
/** A shorter screen needs the space for the products. */
const MIN_SCREEN_HEIGHT_FOR_PREVIEW = 600;

const TEXT_KEYS = {
  owner: { titleKey: 'paywall.ownedTitle', messageKey: 'paywall.ownedMessage' },
  member: { titleKey: 'paywall.memberTitle', messageKey: 'paywall.memberMessage' },
  visitor: { titleKey: 'paywall.title', messageKey: 'paywall.message' },
} as const;

function getAudience({ course, entitlements }: PaywallProps): keyof typeof TEXT_KEYS {
  if (course && hasEntitlement(entitlements, course.productId)) return 'owner';
  return hasEntitlement(entitlements, MEMBERSHIP_ID) ? 'member' : 'visitor';
}

function PreviewStamps({ items }: { items: (Course | Lesson)[] }): ReactNode {
  const language = useLanguage();
  const { height, textWidth } = useLayout();
  const stampWidth = Math.min(textWidth / PREVIEW_COUNT, height * STAMP_WIDTH_PER_SCREEN_HEIGHT);
  return (
    <>
      <StampFan imageIds={items.map(({ coverImageId }) => coverImageId)} stampWidth={stampWidth} />
      <View style={styles.captions}>
        {items.map(({ id, title }) => (
          <Text
            key={id}
            variant="tab"
            color="textSecondary"
            align="center"
            style={[styles.caption, { width: stampWidth }]}
          >
            {title[language]}
          </Text>
        ))}
      </View>
    </>
  );
}

/** The title, with three days of the course as a preview, or three courses if there is no current course. */
export function PaywallIntroduction(props: PropsWithChildren<PaywallProps>): ReactNode {
  const { course, firstPreviewDay, children } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const { height } = useLayout();
  const items = course ? catalogue.listLessons(course) : catalogue.listCourses();
  const firstIndex = Math.min(firstPreviewDay - 1, items.length - PREVIEW_COUNT);
  const previewItems = items.slice(firstIndex, firstIndex + PREVIEW_COUNT);
  const { titleKey, messageKey } = TEXT_KEYS[getAudience(props)];
  return (
    <View style={styles.introduction}>
      {height >= MIN_SCREEN_HEIGHT_FOR_PREVIEW && <PreviewStamps items={previewItems} />}
      <Text variant="overline" align="center" style={styles.overline}>
        {course
          ? joinDetails(course.title[language], t('courses.dayCount', { count: items.length }))
          : t('courses.courseCount', { count: items.length })}
      </Text>
      <Text role="heading" variant="title" align="center">
        {t(titleKey)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(messageKey, { courseCount: catalogue.listCourses().length })}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  // Clears the Close button when the overline is the first row.
  overline: { paddingHorizontal: spacing.xl },
  captions: { flexDirection: 'row', justifyContent: 'center', marginTop: spacing.sm, marginBottom: spacing.md },
  caption: { paddingHorizontal: spacing.xs },
});
