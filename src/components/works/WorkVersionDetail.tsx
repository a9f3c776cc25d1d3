import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { useWorkVersions } from '@/hooks/useWorks';
import { fitSize } from '@/lib/geometry';
import { formatDate } from '@/lib/i18n/formatDate';
import type { StoredPhoto } from '@/lib/media/storedPhoto';
import { joinDetails } from '@/lib/text/joinDetails';
import { getWorkTitle, hasUnsavedChanges } from '@/lib/works/work';

import { PhotoViewer } from '../media/PhotoViewer';
import { StoredImage } from '../media/StoredImage';
import { Footer } from '../ui/Footer';
import { NotFoundView } from '../ui/NotFoundView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenLoader } from '../ui/ScreenLoader';
import { ScrollContent } from '../ui/ScrollContent';
import { SplitLayout } from '../ui/SplitLayout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RestoreVersionButton } from './RestoreVersionButton';
import type { WorkScreenProps } from './WorkLoader';

function VersionImage({ image, label }: { image: StoredPhoto; label: string }): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { mainPaneSize, textWidth, isWide } = useLayout();
  const size = fitSize(image.width / image.height, isWide ? mainPaneSize : { width: textWidth, height: Infinity });
  return (
    <>
      <Touchable label={label} onPress={() => setIsViewerOpen(true)}>
        <StoredImage path={image.path} style={{ ...roundCorners('md'), ...size }} />
      </Touchable>
      {isViewerOpen && <PhotoViewer photo={image} label={label} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

/** One saved version, read-only. */
export function WorkVersionDetail({ lesson, work }: WorkScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide } = useLayout();
  const number = Number(useLocalSearchParams<{ number: string }>().number);
  const versionsQuery = useWorkVersions(lesson.id);
  const version = versionsQuery.data?.find((candidate) => candidate.number === number);
  if (!version) return <ScreenLoader query={versionsQuery}>{() => <NotFoundView />}</ScreenLoader>;
  const isCurrent = version.id === work.currentVersion?.id;
  const canRestore = !isCurrent || hasUnsavedChanges(work);
  const images = version.images.map((image, index) => (
    <VersionImage
      key={image.path}
      image={image}
      label={t('works.image', { number: index + 1, total: version.images.length })}
    />
  ));
  return (
    <Screen>
      <ScreenHeader />
      <SplitLayout
        mainPane={
          <ScrollView contentContainerStyle={{ gap: spacing.md, paddingBottom: spacing.xl }}>{images}</ScrollView>
        }
      >
        <ScrollContent hasBottomInset={!canRestore}>
          <View style={{ gap: spacing.xs }}>
            <Text variant="overline">
              {joinDetails(
                t('works.version', { number }),
                formatDate(version.createdAt, language, 'full'),
                isCurrent && t('works.current'),
              )}
            </Text>
            <Text role="heading" variant="title">
              {getWorkTitle(work.title, lesson, language)}
            </Text>
            {version.caption.trim() !== '' && <Text variant="body">{version.caption.trim()}</Text>}
          </View>
          {!isWide && images}
        </ScrollContent>
        {canRestore && (
          <Footer>
            <RestoreVersionButton lesson={lesson} work={work} version={version} />
          </Footer>
        )}
      </SplitLayout>
    </Screen>
  );
}
