import type { PreparedDocument } from '@waystamp/app/device/documents/types';
import { grayscale, PageSizes, PDFDocument, StandardFonts, type PDFFont } from 'pdf-lib';
import { formatReceiptAmount, formatReceiptDate, sumLines, type Receipt } from './receipt';

type Row = [label: string, value: string];

interface InvoicePage {
  title: string;
  rows: Row[];
  totalRow: Row;
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
const MARGIN = 40;
const ROW_HEIGHT = 26;
const FONT_SIZE = 13;

function buildPages(receipt: Receipt): InvoicePage[] {
  const total = formatReceiptAmount(receipt, sumLines(receipt.lines));
  return [
    {
      title: 'Invoice',
      rows: receipt.lines.map(([label, amount]) => [label, formatReceiptAmount(receipt, amount)]),
      totalRow: [`Total ${receipt.currency}`, total],
    },
    {
      title: 'Payment',
      rows: [
        ['Invoice total, tax included', total],
        ['Paid by card ending 0142', `-${total}`],
      ],
      totalRow: [`Balance ${receipt.currency}`, formatReceiptAmount(receipt, 0)],
    },
  ];
}

/** Writes a two-page PDF: the charges, then the payment. */
export async function renderHotelInvoice(receipt: Receipt): Promise<PreparedDocument> {
  const pdf = await PDFDocument.create();
  const regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const titleFont = pdf.embedStandardFont(StandardFonts.TimesRomanBold);

  buildPages(receipt).forEach(({ title, rows, totalRow }, pageIndex, pages) => {
    const page = pdf.addPage(PageSizes.A5);
    let y = PAGE_HEIGHT - MARGIN - ROW_HEIGHT;

    function drawRow([label, value]: Row, font: PDFFont = regularFont, size = FONT_SIZE): void {
      const valueX = PAGE_WIDTH - MARGIN - font.widthOfTextAtSize(value, size);
      page.drawText(label, { x: MARGIN, y, font, size });
      page.drawText(value, { x: valueX, y, font, size });
      y -= ROW_HEIGHT;
    }

    function drawRule(): void {
      const width = PAGE_WIDTH - 2 * MARGIN;
      page.drawRectangle({ x: MARGIN, y: y + 6, width, height: 0.75, color: grayscale(0.6) });
      y -= ROW_HEIGHT;
    }

    drawRow([receipt.merchant, ''], titleFont, 28);
    drawRow([receipt.city, `Page ${pageIndex + 1} of ${pages.length}`]);
    drawRule();
    drawRow([title, formatReceiptDate(receipt)], boldFont);
    drawRow(['Guest', receipt.customerName]);
    drawRule();
    for (const row of rows) drawRow(row);
    drawRule();
    drawRow(totalRow, boldFont, 16);
  });
  return { mime: 'application/pdf', bytes: new Uint8Array(await pdf.save()) };
}
