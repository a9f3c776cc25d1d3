import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STAMP_FORMATS, type StampFormat } from '@/lib/journal/stampFormat';

import { ChipSelector } from '../ui/ChipSelector';

export function FormatSelector({
  format,
  onChange,
}: {
  format: StampFormat;
  onChange(format: StampFormat): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = STAMP_FORMATS.map((value) => ({ value, label: t(`camera.${value}`) }));
  return <ChipSelector isCentered options={options} value={format} onChange={onChange} />;
}
