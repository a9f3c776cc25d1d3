export interface PdfPrinter {
  /** Prints `html` on A4 pages and returns the URI of a temporary PDF. */
  printHtml(html: string): Promise<string>;
}
