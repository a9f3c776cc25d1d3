import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ImageSource, StoredPhoto } from '@/lib/media/storedPhoto';

import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { ImageBadge } from '../ui/ImageBadge';
import { MessageView } from '../ui/MessageView';
import { Overlay } from '../ui/Overlay';
import { QueryView } from '../ui/QueryView';
import { Reveal } from '../ui/Reveal';
import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { Touchable } from '../ui/Touchable';
import { StoredImage } from './StoredImage';

export interface PhotoSelectionProps {
  maxCount: number;
  /** Receives 1 to maxCount sources. Pass them to `media.storeSources` in the operation that commits their rows. */
  onPick(sources: ImageSource[]): void;
  /** Called on dismissal, and also before onPick. */
  onClose(): void;
}

interface PhotoOption {
  id: string;
  label: string;
  photo: StoredPhoto;
  journalEntryId: string | null;
}

interface PhotoChooserProps extends PhotoSelectionProps {
  title: string;
  emptyMessage: string;
  query: { data: PhotoOption[] | undefined; error: Error | null; refetch(): unknown };
  onEndReached?(): void;
}

/** A full-screen grid of stored photos, which are picked in the order of selection. */
export function PhotoChooser({
  title,
  emptyMessage,
  query,
  maxCount,
  onPick,
  onClose,
  onEndReached,
}: PhotoChooserProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { columnCount } = useLayout();
  const [selection, setSelection] = useState<PhotoOption[]>([]);

  function confirmSelection(): void {
    onClose();
    onPick(selection.map(({ photo, journalEntryId }) => ({ kind: 'stored', photo, journalEntryId })));
  }

  function renderOption({ item: option }: { item: PhotoOption }): ReactElement {
    const selectionIndex = selection.findIndex(({ id }) => id === option.id);
    const isSelected = selectionIndex >= 0;
    return (
      <Touchable
        role="checkbox"
        label={option.label}
        aria-checked={isSelected}
        disabled={!isSelected && selection.length >= maxCount}
        onPress={() =>
          setSelection(isSelected ? selection.filter(({ id }) => id !== option.id) : [...selection, option])
        }
        style={[styles.option, { borderColor: isSelected ? colors.text : colors.background }]}
      >
        <View style={styles.picture}>
          <StoredImage path={option.photo.thumbnailPath} />
          {isSelected && <ImageBadge text={String(selectionIndex + 1)} />}
        </View>
      </Touchable>
    );
  }

  return (
    <Overlay onClose={onClose}>
      <Reveal offsetY={spacing.lg} style={StyleSheet.absoluteFill}>
        <Screen>
          <ModalHeader title={title} onClose={onClose} />
          <QueryView query={query}>
            {(options) =>
              options.length === 0 ? (
                <ScrollContent hasBottomInset>
                  <MessageView icon="image" title={t('media.noPhotosTitle')} message={emptyMessage} />
                </ScrollContent>
              ) : (
                <>
                  <FlashList
                    data={options}
                    numColumns={columnCount + 1}
                    keyExtractor={({ id }) => id}
                    renderItem={renderOption}
                    onEndReached={onEndReached}
                    contentContainerStyle={styles.grid}
                  />
                  <Footer>
                    <Button
                      label={
                        selection.length === 0
                          ? t('media.chooseUpTo', { count: maxCount })
                          : t('media.addSelected', { count: selection.length })
                      }
                      disabled={selection.length === 0}
                      onPress={confirmSelection}
                    />
                  </Footer>
                </>
              )
            }
          </QueryView>
        </Screen>
      </Reveal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - spacing.xs },
  option: { ...roundCorners('lg'), borderWidth: 2, padding: 2 },
  picture: { ...roundCorners('md'), aspectRatio: 1, overflow: 'hidden' },
});
