import type { AppPage, AppPageOptions } from '../browser/appPage';

/** One visit to the app. Each file in scenarios/ default-exports an array of them. */
export interface Scenario extends Pick<AppPageOptions, 'path' | 'actions' | 'faults' | 'pixelRatio'> {
  name: string;
  /** If true, the scenario also runs in dark, in Chinese and at every device size. */
  hasVariants?: boolean;
  run(app: AppPage, captureScreen: (stateName: string) => Promise<void>): Promise<void>;
}

export const VARIANTS: Record<string, AppPageOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  chinese: { language: 'zh' },
  small: { device: 'smallPhone' },
  tablet: { device: 'tablet' },
  wide: { device: 'wideTablet' },
};
