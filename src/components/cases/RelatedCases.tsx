import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { listRelatedCases } from '@/lib/catalogue/cases';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { useServices } from '@/services/ServicesContext';

import { Card } from '../ui/Card';
import { ContentThumbnail } from '../ui/ContentThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** A link to each case whose idea `lesson` teaches. */
export function RelatedCases({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return listRelatedCases(useServices().catalogue, lesson).map(({ id, title, imageId }) => (
    <Card key={id} style={{ paddingVertical: 0, paddingLeft: spacing.sm }}>
      <ListRow
        caption={t('cases.relatedCase')}
        title={title[language]}
        leading={<ContentThumbnail imageId={imageId} />}
        trailing={<Icon name="chevron-right" size={18} color="textSecondary" />}
        hasDivider={false}
        onPress={() => router.navigate(`/case/${id}`)}
      />
    </Card>
  ));
}
