import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { CaseStamps } from '../journal/CaseStamps';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { SplitLayout } from '../ui/SplitLayout';
import { Text } from '../ui/Text';
import { CaseBreakdown } from './CaseBreakdown';
import { CaseImage } from './CaseImage';
import { DetailRow } from './DetailRow';
import { RelatedLessonLink } from './RelatedLessonLink';

/** In one column, the image leaves the rest of the height for the title and the first details. */
const IMAGE_HEIGHT_FRACTION = 0.48;

export function CaseDetail({ designCase }: { designCase: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height, mainPaneSize, mediaWidth, isWide } = useLayout();
  const { sourceKind, credit } = useServices().catalogue.getImage(designCase.imageId);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function toggleDetail(index: number): void {
    setSelectedIndex(index === selectedIndex ? null : index);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const maxImageSize = isWide ? mainPaneSize : { width: mediaWidth, height: height * IMAGE_HEIGHT_FRACTION };
  const image = <CaseImage designCase={designCase} selectedIndex={selectedIndex} maxSize={maxImageSize} />;
  return (
    <Screen>
      <ScreenHeader />
      <SplitLayout mainPane={image}>
        <ScrollContent ref={scrollRef}>
          {!isWide && image}
          <View style={styles.heading}>
            <Text variant="overline">
              {joinDetails(t(`cases.${designCase.category}`), sourceKind !== 'photograph' && t(`cases.${sourceKind}`))}
            </Text>
            <Text role="heading" variant="heading">
              {designCase.title[language]}
            </Text>
            <Text variant="caption">{t('cases.locateHint')}</Text>
          </View>
          <View style={styles.details}>
            {designCase.details.map((detail, index) => (
              <DetailRow
                key={index}
                imageId={designCase.imageId}
                detail={detail}
                isSelected={index === selectedIndex}
                onPress={() => toggleDetail(index)}
              />
            ))}
          </View>
          <View style={styles.sections}>
            <CaseBreakdown breakdown={designCase.breakdown} />
            <Section title={t('cases.tryNearby')}>
              <Text variant="body">{designCase.tryPrompt[language]}</Text>
            </Section>
            <CaseStamps caseId={designCase.id} />
            <RelatedLessonLink designCase={designCase} />
            <Text variant="caption">{t('cases.credit', { sourceKind: t(`cases.${sourceKind}`), credit })}</Text>
          </View>
        </ScrollContent>
        <Footer>
          <Button
            icon="camera"
            label={t('cases.saveToJournal')}
            onPress={() => router.navigate({ pathname: '/capture', params: { caseId: designCase.id } })}
          />
        </Footer>
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  sections: { gap: spacing.lg, paddingVertical: spacing.sm },
  details: { gap: spacing.sm },
});
