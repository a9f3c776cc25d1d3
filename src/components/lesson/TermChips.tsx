import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import type { Term } from '@/lib/catalogue/schemas/lesson';

import { Chip, ChipGroup } from '../ui/Chip';
import { TermSheet } from './TermSheet';

/** Terms as chips that open their definitions. */
export function TermChips({ terms, isCentered = false }: { terms: readonly Term[]; isCentered?: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openTerm, setOpenTerm] = useState<Term | null>(null);
  return (
    <ChipGroup style={isCentered && { justifyContent: 'center' }}>
      {terms.map((term) => (
        <Chip
          key={term.id}
          label={term.name[language]}
          accessibilityHint={t('lesson.termHint')}
          onPress={() => setOpenTerm(term)}
        />
      ))}
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTerm(null)} />}
    </ChipGroup>
  );
}
