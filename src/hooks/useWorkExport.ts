import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/i18n/formatDate';
import { showToast } from '@/lib/state/toastStore';
import { joinDetails } from '@/lib/text/joinDetails';
import type { WorkVersion } from '@/lib/works/work';
import { createWorkPdf, saveImageSet, type ImageSetResult } from '@/lib/works/workExport';
import { useServices } from '@/services/ServicesContext';

import { useErrorMessage } from './useErrorMessage';
import { useLanguage } from './useLanguage';

interface WorkExport {
  processedImageCount: number;
  /** Resolves to the path of the PDF. */
  createPdf: UseMutationResult<string, Error, void>;
  saveImages: UseMutationResult<ImageSetResult, Error, void>;
}

export function useWorkExport(title: string, { number, createdAt, caption, images }: WorkVersion): WorkExport {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const services = useServices();
  const [processedImageCount, setProcessedImageCount] = useState(0);
  const subtitle = joinDetails(t('works.version', { number }), formatDate(createdAt, language, 'full'));

  const createPdf = useMutation({
    mutationFn: () => createWorkPdf(services, { language, title, subtitle, caption }, images, setProcessedImageCount),
  });

  const saveImages = useMutation({
    mutationFn: () => saveImageSet(services, images, setProcessedImageCount),
    onSuccess(result) {
      if (result.status === 'saved') showToast(t('works.imagesSaved', { count: images.length }));
      if (result.status === 'failed') {
        showToast(
          t('works.partlySaved', {
            number: result.savedCount,
            total: images.length,
            reason: getErrorMessage(result.error),
          }),
        );
      }
    },
  });

  return { processedImageCount, createPdf, saveImages };
}
