import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';

import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const SECTION_NAMES = {
  terms: ['free', 'membership', 'courses', 'refunds', 'ownership'],
  privacy: ['device', 'photos', 'purchases', 'backups', 'deletion'],
} as const;

export function LegalDocument({ name }: { name: keyof typeof SECTION_NAMES }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen topInset="modal">
      <ModalHeader title={t(`legal.${name}`)} />
      <ScrollContent hasBottomInset columnStyle={{ gap: spacing.lg, paddingVertical: spacing.sm }}>
        {SECTION_NAMES[name].map((sectionName) => (
          <Section key={sectionName} title={t(`legal.${sectionName}Heading`)}>
            <Text variant="body">{t(`legal.${sectionName}Body`)}</Text>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
