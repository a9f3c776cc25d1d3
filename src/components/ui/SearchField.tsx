import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { roundCorners, sizes, spacing } from '@/design/tokens';
import { textStylesByLanguage } from '@/design/typography';
import { useTheme } from '@/hooks/useTheme';

import { useSurfaceStyle } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  onChangeQuery(query: string): void;
}

/** Uncontrolled, like TextField. To clear it from outside, change its `key`. */
export function SearchField({ label, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const inputRef = useRef<TextInput>(null);
  const [isEmpty, setIsEmpty] = useState(true);

  function changeQuery(query: string): void {
    setIsEmpty(query === '');
    onChangeQuery(query);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    changeQuery('');
  }

  return (
    <View style={[surfaceStyle, styles.field]}>
      <Icon name="search" size={17} color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.text}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        onChangeText={changeQuery}
        style={[styles.input, { color: colors.text }]}
      />
      {!isEmpty && <IconButton icon="x" label={t('common.clearSearch')} onPress={clearQuery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { ...roundCorners('md'), flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: textStylesByLanguage.en.option.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
