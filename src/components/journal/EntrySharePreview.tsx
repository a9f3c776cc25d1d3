import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colorsByScheme, sizes, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { useShareView } from '@/hooks/useShareView';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { JournalEntry } from '@/lib/journal/journalEntry';
import { formatLocalDate } from '@/lib/journal/localDate';

import { Button } from '../ui/Button';
import { useSurfaceStyle } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { EntryStamp } from './EntryStamp';

/** The share sheet takes one file and no text, so the note and the date are drawn into the card. */
export function EntrySharePreview({ entry }: { entry: JournalEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const surfaceStyle = useSurfaceStyle();
  const cardWidth = Math.min(useLayout().textWidth, sizes.maxActionWidth);
  const cardRef = useRef<View>(null);
  const sharing = useShareView(cardRef, `Linger-${entry.localDate}.jpg`);
  return (
    <Screen topInset="modal">
      <ModalHeader title={t('journal.shareTitle')} />
      <ScrollContent columnStyle={styles.column}>
        <View style={surfaceStyle}>
          <ColorSchemeContext value="dark">
            <View ref={cardRef} collapsable={false} style={[styles.card, { width: cardWidth }]}>
              <EntryStamp entry={entry} width={cardWidth - 2 * spacing.lg} />
              {entry.note !== '' && (
                <Text variant="body" allowFontScaling={false}>
                  {entry.note}
                </Text>
              )}
              <View style={styles.signature}>
                <Text variant="overline" allowFontScaling={false}>
                  {formatLocalDate(entry.localDate, language, 'full')}
                </Text>
                <Text variant="note" color="textSecondary" allowFontScaling={false}>
                  {t('common.appName')}
                </Text>
              </View>
            </View>
          </ColorSchemeContext>
        </View>
      </ScrollContent>
      <Footer>
        <Button icon="share" label={t('journal.shareCard')} isLoading={sharing.isPending} onPress={sharing.mutate} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'center' },
  card: { padding: spacing.lg, gap: spacing.md, backgroundColor: colorsByScheme.dark.sheetBackground },
  signature: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
