import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

const HEART_PATH = 'M12 21.2 3.2 12.4a5.5 5.5 0 0 1 7.8-7.8l1 1 1-1a5.5 5.5 0 0 1 7.8 7.8Z';

/** Drawn as a path because the icon font has no filled heart. */
export function HeartIcon({ size, color, isFilled }: { size: number; color: ColorName; isFilled: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={HEART_PATH}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
