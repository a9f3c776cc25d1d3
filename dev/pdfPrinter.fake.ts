import type { FileStore } from '@/services/fileStore';
import type { PdfPrinter } from '@/services/pdfPrinter';

const OUTPUT_PATH = 'cache/print/output.pdf';

/** Neither Node nor a web page can print to a file, so the output holds the HTML. The browser's share sheet prints it. */
export function createFakePdfPrinter(fileStore: FileStore): PdfPrinter {
  return {
    async printHtml(html) {
      await fileStore.writeText(OUTPUT_PATH, html);
      return fileStore.getUri(OUTPUT_PATH);
    },
  };
}
