import escapeHtml from 'escape-html';

import type { Language } from '../catalogue/schemas/primitives';
import { CAPTION_BOX, getCaptionLayout } from './captionLayout';

export interface WorkDocumentText {
  language: Language;
  title: string;
  /** The version and its date. */
  subtitle: string;
  caption: string;
}

/** A4 is 793.7 x 1122.5 CSS pixels. Pages are slightly smaller, because iOS adds a blank page after an exact fit. */
const STYLE_SHEET = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { color: #111; font-family: 'Iowan Old Style', Georgia, 'Noto Serif', 'Songti SC', 'Noto Serif CJK SC', serif; overflow-wrap: anywhere; }
  section { width: 793px; height: 1108px; padding: 72px 72px 44px; display: flex; flex-direction: column; gap: 28px; overflow: hidden; }
  section + section { break-before: page; }
  figure { flex: 1; position: relative; }
  img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
  section:first-child img { object-position: left bottom; }
  h1 { font-size: 30px; font-weight: 400; line-height: 1.25; }
  header p, footer { color: #666; font: 11px/1.5 -apple-system, Roboto, sans-serif; letter-spacing: 0.04em; }
  header p { margin-top: 8px; }
  article { display: flex; white-space: pre-line; line-height: ${CAPTION_BOX.lineHeight}; column-gap: ${CAPTION_BOX.columnGap}px; }
  article p { flex: 1; }
  footer { display: flex; justify-content: space-between; gap: 24px; padding-top: 10px; border-top: 0.5px solid #bbb; }
  footer span:last-child { flex: none; }`;

function buildIntroduction({ title, subtitle, caption }: WorkDocumentText): string {
  const { columns, fontSize } = getCaptionLayout(caption);
  const paragraphs = columns.map((column) => `<p>${escapeHtml(column)}</p>`).join('');
  const article = `<article style="font-size: ${fontSize}px">${paragraphs}</article>`;
  return `<header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p></header>${caption.trim() === '' ? '' : article}`;
}

/** Returns one A4 page per image. The images are inlined because iOS cannot load local URLs when printing. */
export function buildWorkHtml(documentText: WorkDocumentText, base64Images: readonly string[]): string {
  const title = escapeHtml(documentText.title);
  const pages = base64Images.map(
    (base64, index) => `<section>
      <figure><img alt="" src="data:image/jpeg;base64,${base64}"></figure>
      ${index === 0 ? buildIntroduction(documentText) : ''}
      <footer><span>${index === 0 ? 'Linger 留意' : title}</span><span>${index + 1} / ${base64Images.length}</span></footer>
    </section>`,
  );
  return `<!doctype html><html lang="${documentText.language}"><head><meta charset="utf-8"><title>${title}</title>
    <style>${STYLE_SHEET}</style></head><body>${pages.join('')}</body></html>`;
}
