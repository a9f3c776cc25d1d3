import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareFile } from '@/hooks/useShareFile';
import { useWorkExport } from '@/hooks/useWorkExport';
import type { WorkVersion } from '@/lib/works/work';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ShareImagesSheet } from './ShareImagesSheet';

interface WorkExportSheetProps {
  title: string;
  version: WorkVersion;
  onClose(): void;
}

export function WorkExportSheet({ title, version, onClose }: WorkExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { processedImageCount, createPdf, saveImages } = useWorkExport(title, version);
  const sharePdf = useShareFile('application/pdf');
  const total = version.images.length;

  if (sharePdf.isPending) return null;
  if (saveImages.data?.status === 'denied') return <ShareImagesSheet images={version.images} onClose={onClose} />;
  return (
    <Sheet title={t('works.exportTitle', { number: version.number })} onClose={onClose}>
      {createPdf.isPending || saveImages.isPending ? (
        <>
          <ProgressBar label={t('works.exporting')} value={processedImageCount} max={total} />
          <Text variant="caption">{t('works.imageCount', { number: processedImageCount, total })}</Text>
        </>
      ) : (
        <View>
          <ListRow
            title={t('works.pdf')}
            description={t('works.pdfDescription')}
            leading={<Icon name="file-text" />}
            onPress={() =>
              createPdf.mutate(undefined, {
                onSuccess: (path) => sharePdf.mutate(path, { onSettled: onClose }),
                onError: onClose,
              })
            }
          />
          <ListRow
            title={t('works.imageSet')}
            description={t('works.imageSetDescription')}
            leading={<Icon name="image" />}
            hasDivider={false}
            onPress={() =>
              saveImages.mutate(undefined, { onSettled: (result) => result?.status !== 'denied' && onClose() })
            }
          />
        </View>
      )}
    </Sheet>
  );
}
