import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import {
  bringItemToFront,
  flipItem,
  listSpriteColors,
  removeItem,
  replaceItem,
  sendItemToBack,
  type CompositionItem,
  type CompositionPage,
} from '@/lib/interactive/compositionEditor';
import { useServices } from '@/services/ServicesContext';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { ToolRow } from './ToolRow';

function ToolButton({ icon, ...props }: TouchableProps & { icon: IconName }): ReactNode {
  return (
    <Touchable style={[styles.target, styles.tool]} {...props}>
      <Icon name={icon} />
      <Text variant="tab" color="textSecondary">
        {props.label}
      </Text>
    </Touchable>
  );
}

interface ColorSwatchProps extends TouchableProps {
  color: string;
  isSelected: boolean;
}

function ColorSwatch({ color, isSelected, ...props }: ColorSwatchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : colors.background }]}>
        <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.border }]} />
      </View>
    </Touchable>
  );
}

interface ItemToolsProps {
  palette: CompositionPage['palette'];
  items: readonly CompositionItem[];
  item: CompositionItem;
  onChange(items: CompositionItem[]): void;
}

/** Flips, reorders, removes and recolours `item`, which is one of `items`. */
export function ItemTools({ palette, items, item, onChange }: ItemToolsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sprite = useServices().catalogue.getSprite(item.spriteId);
  const isInFront = item === items.at(-1);
  return (
    <ToolRow>
      <ToolButton
        icon="repeat"
        label={t('interactive.flip')}
        onPress={() => onChange(replaceItem(items, flipItem(item)))}
      />
      <ToolButton
        icon="layers"
        label={t(isInFront ? 'interactive.sendToBack' : 'interactive.bringToFront')}
        disabled={items.length === 1}
        onPress={() => onChange(isInFront ? sendItemToBack(items, item) : bringItemToFront(items, item))}
      />
      <ToolButton icon="trash-2" label={t('interactive.remove')} onPress={() => onChange(removeItem(items, item))} />
      {listSpriteColors(sprite, palette).map((color) => (
        <ColorSwatch
          key={color}
          color={color}
          label={palette.find((entry) => entry.color === color)?.label[language] ?? t('interactive.originalColor')}
          isSelected={color === (item.color ?? sprite.defaultColor)}
          onPress={() => onChange(replaceItem(items, { ...item, color }))}
        />
      ))}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  tool: { flexGrow: 1, gap: 2, paddingHorizontal: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.full },
  swatch: { width: 30, height: 30, borderWidth: sizes.borderWidth, borderRadius: radius.full },
});
