import type { ContentLoader } from '@/lib/catalogue/catalogue';

export const loadBundledContent: ContentLoader = require.context('../../../content', true, /\.(json|webp)$/);
