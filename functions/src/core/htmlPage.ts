import escapeHtml from 'escape-html';
import type {HttpResponse} from './httpEndpoint';

export type PageBlock =
  | {heading: string}
  | {paragraph: string}
  | {linkText: string; url: string};

const STYLESHEET = `
:root{color-scheme:light dark}
body{margin:0;font:500 17px/1.5 system-ui,sans-serif;background:#fff;color:#1F1510;overflow-wrap:anywhere}
header{background:#FF8A3C;color:#1F1510;border-radius:0 0 24px 24px}
h1,main{max-width:600px;margin:0 auto;padding:20px}
h1{padding-top:48px;font-size:32px;line-height:36px}
h2{margin:28px 0 0;font-size:20px}
a{display:block;margin:12px 0;padding:16px;border-radius:16px;background:#FF8A3C;color:#1F1510;font-weight:700;text-align:center;text-decoration:none}
@media(prefers-color-scheme:dark){body{background:#120E0C;color:#FBF3EA}}`;

const renderBlock = (block: PageBlock): string => {
  if ('heading' in block) {
    return `<h2>${escapeHtml(block.heading)}</h2>`;
  }
  return 'paragraph' in block
    ? `<p>${escapeHtml(block.paragraph)}</p>`
    : `<a href="${escapeHtml(block.url)}">${escapeHtml(block.linkText)}</a>`;
};

/** Takes only plain text, and escapes all of it. */
export const renderHtmlPage = (
  title: string,
  blocks: readonly PageBlock[],
  status = 200,
): HttpResponse => ({
  status,
  contentType: 'text/html',
  cacheControl: 'no-store',
  body: [
    '<!doctype html><html lang="en"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${escapeHtml(title)}</title><style>${STYLESHEET}</style>`,
    `<header><h1>${escapeHtml(title)}</h1></header>`,
    `<main>${blocks.map(renderBlock).join('\n')}</main></html>`,
  ].join('\n'),
});
