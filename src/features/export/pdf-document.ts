import escapeHtml from 'escape-html';
import { lightTheme } from '../../theme/theme';

export interface PdfSection {
  heading?: string;
  text?: string;
  /** A fact without a value is left out. */
  facts?: [label: string, value: string | null | undefined][];
  table?: { headings: string[]; rows: string[][] };
  photoIds?: string[];
  /** An image that is already a data URI, such as a QR code or a chart. */
  imageDataUri?: string;
}

/** Every string is plain text. `buildPdfHtml` escapes it. */
export interface PdfDocument {
  /** Without the extension. */
  fileName: string;
  title: string;
  subtitle?: string;
  /** A false entry is a section that this record does not have. */
  sections: (PdfSection | false)[];
}

const { colors } = lightTheme;

const STYLE_SHEET = `
  @page { margin: 14mm; }
  body { font: 11pt/1.45 -apple-system, Roboto, sans-serif; color: ${colors.text}; }
  header { border-bottom: 3pt solid ${colors.primary}; padding-bottom: 8pt; }
  h1 { font-size: 20pt; margin: 2pt 0; }
  h2 { font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; margin: 16pt 0 4pt; break-after: avoid; }
  h2, th, small { color: ${colors.secondary}; }
  p, td { white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; margin-top: 6pt; }
  th, td { text-align: left; vertical-align: top; padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid ${colors.divider}; }
  th { font-size: 9.5pt; }
  th[scope='row'] { width: 30%; }
  tr, img { break-inside: avoid; }
  img { max-width: 100%; }
  img.photo { max-width: 48%; max-height: 90mm; margin: 4pt 4pt 0 0; }
`;

function wrapText(tag: string, text: string | undefined): string {
  return text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '';
}

function buildTableRow(cellTag: 'th' | 'td', cells: string[]): string {
  return `<tr>${cells.map((cell) => `<${cellTag}>${escapeHtml(cell)}</${cellTag}>`).join('')}</tr>`;
}

function buildSectionHtml(section: PdfSection, photoDataUris: Map<string, string>): string {
  const { heading, text, facts = [], table, photoIds = [], imageDataUri } = section;
  const factRows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
    );
  const tableRows = table?.rows.map((row) => buildTableRow('td', row)) ?? [];
  const content = [
    wrapText('p', text),
    factRows.length > 0 ? `<table>${factRows.join('')}</table>` : '',
    imageDataUri ? `<img src="${escapeHtml(imageDataUri)}">` : '',
    table && tableRows.length > 0
      ? `<table><thead>${buildTableRow('th', table.headings)}</thead>${tableRows.join('')}</table>`
      : '',
    ...photoIds.map((id) => `<img class="photo" src="${escapeHtml(photoDataUris.get(id))}">`),
  ].join('');
  return content && `<section>${wrapText('h2', heading)}${content}</section>`;
}

/** Photos are data URIs, because the iOS print view loads neither local files nor private URLs. */
export function buildPdfHtml(
  document: PdfDocument,
  byline: string,
  photoDataUris: Map<string, string>,
): string {
  const sections = document.sections.map((section) =>
    section ? buildSectionHtml(section, photoDataUris) : '',
  );
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head><body>
    <header>${wrapText('small', byline)}${wrapText('h1', document.title)}${wrapText('div', document.subtitle)}</header>
    ${sections.join('')}</body></html>`;
}
