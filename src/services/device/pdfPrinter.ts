import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../pdfPrinter';

const A4_POINTS = { width: 595, height: 842 };

export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    // Without textZoom, Android applies the system font scale to the page.
    const result = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    // On iOS, a render that produces no data resolves without a uri.
    if (!result?.uri) throw new Error('printToFileAsync resolved without a uri');
    return result.uri;
  },
};
