import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareFile } from '@/hooks/useShareFile';
import { useWorkExport } from '@/hooks/useWorkExport';
import type { WorkVersion } from '@/lib/works/work';

import { ActionList } from '../ui/ActionList';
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

  function exportPdf(): void {
    createPdf.mutate(undefined, {
      onSuccess: (path) => sharePdf.mutate(path, { onSettled: onClose }),
      onError: onClose,
    });
  }

  function exportImageSet(): void {
    saveImages.mutate(undefined, { onSettled: (result) => result?.status !== 'denied' && onClose() });
  }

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
        <ActionList
          actions={[
            { title: t('works.pdf'), description: t('works.pdfDescription'), icon: 'file-text', onPress: exportPdf },
            {
              title: t('works.imageSet'),
              description: t('works.imageSetDescription'),
              icon: 'image',
              onPress: exportImageSet,
            },
          ]}
        />
      )}
    </Sheet>
  );
}
