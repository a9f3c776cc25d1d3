import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { textStylesByLanguage, type TextVariant } from '@/design/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { countCodePoints } from '@/lib/text/countCodePoints';
import { insertPhrase } from '@/lib/text/insertPhrase';

import { useSurfaceStyle } from './Card';
import { LengthCounter } from './LengthCounter';

export interface TextFieldHandle {
  /** Inserts `phrase` at the cursor, or at the end if the field has not been focused, and focuses the field. */
  insertText(phrase: string): void;
}

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  /** The accessible name. */
  label: string;
  defaultValue: string;
  onChangeText(text: string): void;
  /** Shows a counter and, past the limit, an error. The text is never truncated. */
  lengthLimit?: number;
  variant?: TextVariant;
  isBorderless?: boolean;
  ref?: Ref<TextFieldHandle>;
}

/** Uncontrolled, because `value` and `maxLength` break pinyin composition on iOS. */
export function TextField({
  label,
  defaultValue,
  onChangeText,
  lengthLimit,
  variant = 'body',
  isBorderless = false,
  style,
  ref,
  ...props
}: TextFieldProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const textStyle = textStylesByLanguage[language][variant];
  const surfaceStyle = useSurfaceStyle();
  const [text, setText] = useState(defaultValue);
  // A typed-in TextInput ignores a new defaultValue, so insertText remounts it with a new key.
  const [mount, setMount] = useState({ key: 0, text: defaultValue });
  const [initialSelection, setInitialSelection] = useState<TextInputProps['selection']>();
  const cursorIndex = useRef<number | null>(null);

  // The native field reverts to defaultValue when its text style changes, so defaultValue must then be the typed text.
  const styleKey = [colorScheme, language, fontScale].join();
  const [previousStyleKey, setPreviousStyleKey] = useState(styleKey);
  if (styleKey !== previousStyleKey) {
    setPreviousStyleKey(styleKey);
    setMount({ key: mount.key, text });
  }

  function changeText(newText: string): void {
    setText(newText);
    setInitialSelection(undefined);
    onChangeText(newText);
  }

  useImperativeHandle(ref, () => ({
    insertText(phrase) {
      const insertion = insertPhrase(text, phrase, cursorIndex.current ?? text.length);
      changeText(insertion.text);
      cursorIndex.current = insertion.cursorIndex;
      setInitialSelection({ start: insertion.cursorIndex, end: insertion.cursorIndex });
      setMount({ key: mount.key + 1, text: insertion.text });
    },
  }));

  return (
    <View style={styles.container}>
      <TextInput
        key={mount.key}
        aria-label={label}
        autoFocus={mount.key > 0}
        defaultValue={mount.text}
        selection={initialSelection}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndex.current = nativeEvent.selection.end;
          setInitialSelection(undefined);
        }}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.text}
        style={[
          textStyle,
          { color: colors.text },
          !props.multiline && styles.singleLine,
          isBorderless ? styles.borderless : [surfaceStyle, styles.input, props.multiline && styles.multiline],
          style,
        ]}
        {...props}
      />
      {lengthLimit !== undefined && <LengthCounter length={countCodePoints(text)} limit={lengthLimit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  // With a lineHeight, iOS draws a single line off centre and cuts long text off at a word break.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 136, maxHeight: 280, textAlignVertical: 'top', overflow: 'scroll' },
  borderless: { minHeight: sizes.touchTarget, padding: 0 },
});
