import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import type { TextVariant } from '@/design/typography';
import { useLanguage } from '@/hooks/useLanguage';
import type { Term } from '@/lib/catalogue/schemas/lesson';
import type { LocalizedText } from '@/lib/catalogue/schemas/primitives';
import { parseTermLinks } from '@/lib/catalogue/termLinks';

import { Text } from '../ui/Text';
import { TermSheet } from './TermSheet';

interface PageBodyProps {
  body: LocalizedText;
  terms: readonly Term[];
  variant?: TextVariant;
}

/** The paragraphs of a page. A linked term opens its definition. */
export function PageBody({ body, terms, variant = 'body' }: PageBodyProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openTermId, setOpenTermId] = useState<string | null>(null);
  const openTerm = terms.find((term) => term.id === openTermId);
  return (
    <View style={styles.body}>
      {body[language].split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant={variant}>
          {parseTermLinks(paragraph).map(({ text, termId }, index) =>
            termId === undefined ? (
              text
            ) : (
              <Text
                key={index}
                variant={variant}
                role="link"
                accessibilityHint={t('lesson.termHint')}
                onPress={() => setOpenTermId(termId)}
                style={styles.link}
              >
                {text}
              </Text>
            ),
          )}
        </Text>
      ))}
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTermId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
