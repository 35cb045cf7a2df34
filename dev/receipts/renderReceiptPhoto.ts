import type { PreparedDocument } from '@waystamp/app/device/documents/types';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { formatReceiptAmount, formatReceiptDate, sumLines, type Receipt } from './receipt';

const PAPER_WIDTH = 780;
const PAPER_PADDING = 64;
const MARGIN = 96;
const LINE_HEIGHT = 80;
const FONT_SIZE = 46;
const COLUMN_COUNT = 23;
const LABEL_COLUMN_COUNT = 15;

function drawText(text: string, anchor: 'start' | 'middle' | 'end'): string {
  const x = { start: PAPER_PADDING, middle: PAPER_WIDTH / 2, end: PAPER_WIDTH - PAPER_PADDING };
  const columnCount = anchor === 'start' ? LABEL_COLUMN_COUNT : COLUMN_COUNT;
  const visibleText = escapeHtml([...text].slice(0, columnCount).join(''));
  return `<text x="${x[anchor]}" text-anchor="${anchor}">${visibleText}</text>`;
}

function drawRows(receipt: Receipt): string[] {
  const rule = `<path d="M${PAPER_PADDING} -14H${PAPER_WIDTH - PAPER_PADDING}"
    stroke="#33322F" stroke-width="4" stroke-dasharray="17 12"/>`;
  const drawAmount = (label: string, amount: number): string =>
    drawText(label, 'start') + drawText(formatReceiptAmount(receipt, amount), 'end');
  const totalLabel = `${receipt.country === 'DE' ? 'SUMME' : 'TOTAL'} ${receipt.currency}`;
  return [
    drawText(receipt.merchant.toUpperCase(), 'middle'),
    drawText(`${receipt.city} ${formatReceiptDate(receipt)}`, 'middle'),
    rule,
    ...receipt.lines.map(([label, amount]) => drawAmount(label, amount)),
    rule,
    drawAmount(totalLabel, sumLines(receipt.lines)),
  ];
}

/** Draws a till receipt that lies slightly askew on a table. */
export async function renderReceiptPhoto(receipt: Receipt): Promise<PreparedDocument> {
  const rows = drawRows(receipt).map((row, index) => {
    const baseline = PAPER_PADDING + (index + 0.7) * LINE_HEIGHT;
    return `<g transform="translate(0 ${baseline})">${row}</g>`;
  });
  const paperHeight = rows.length * LINE_HEIGHT + 2 * PAPER_PADDING;
  const paperSize = `width="${PAPER_WIDTH}" height="${paperHeight}"`;
  const angle = receipt.merchant.length % 2 === 0 ? -2 : 1.5;
  // Stacked outlines look like a blur, and render several times faster than an SVG filter.
  const shadowLayers = [4, 10, 16, 22, 28, 36, 44].map(
    (strokeWidth) => `<rect y="${strokeWidth / 3}" ${paperSize} fill="none" stroke="#000"
      stroke-opacity="0.03" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
      width="${PAPER_WIDTH + 2 * MARGIN}" height="${paperHeight + 2 * MARGIN}">
    <linearGradient id="paper" x2="1" y2="1">
      <stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#F3F1EA"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#8E8578"/>
    <g transform="translate(${MARGIN} ${MARGIN}) rotate(${angle} ${PAPER_WIDTH / 2} ${paperHeight / 2})"
        font-family="DejaVu Sans Mono, Menlo, monospace" font-size="${FONT_SIZE}" fill="#262522">
      ${shadowLayers.join('')}
      <rect ${paperSize} fill="url(#paper)"/>
      ${rows.join('')}
    </g>
  </svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
  return { mime: 'image/jpeg', bytes: new Uint8Array(jpeg) };
}
