import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { ImageSource, StoredPhoto } from '@/lib/media/storedPhoto';

import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { MessageView } from '../ui/MessageView';
import { Overlay } from '../ui/Overlay';
import { QueryView, type QueryState } from '../ui/QueryView';
import { Reveal } from '../ui/Reveal';
import { Screen } from '../ui/Screen';
import { ModalHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { SelectablePhoto } from './SelectablePhoto';

export interface PhotoSelectionProps {
  maxCount: number;
  /** Receives 1 to maxCount sources. Pass them to `media.storeSources` in the operation that commits their rows. */
  onPick(sources: ImageSource[]): void;
  /** Called on dismissal, and also before onPick. */
  onClose(): void;
}

export interface StoredPhotoSelectionProps extends PhotoSelectionProps {
  /** Offered when there is no photo to choose. */
  onChangeSource(): void;
}

interface PhotoOption {
  id: string;
  label: string;
  photo: StoredPhoto;
  journalEntryId: string | null;
}

interface PhotoChooserProps extends StoredPhotoSelectionProps {
  title: string;
  emptyMessage: string;
  query: QueryState<PhotoOption[]>;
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
  onChangeSource,
  onEndReached,
}: PhotoChooserProps): ReactNode {
  const { t } = useTranslation();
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
      <SelectablePhoto
        label={option.label}
        photo={option.photo}
        selectionNumber={isSelected ? selectionIndex + 1 : null}
        disabled={!isSelected && selection.length >= maxCount}
        onPress={() =>
          setSelection(isSelected ? selection.filter(({ id }) => id !== option.id) : [...selection, option])
        }
      />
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
                  <MessageView icon="image" title={t('media.noPhotosTitle')} message={emptyMessage}>
                    <Button variant="tonal" label={t('media.changeSource')} onPress={onChangeSource} />
                  </MessageView>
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

const styles = StyleSheet.create({ grid: { paddingHorizontal: spacing.lg - spacing.xs, paddingBottom: spacing.md } });
