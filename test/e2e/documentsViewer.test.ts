import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { createPdf, createScannedPdf, PAGE_COLORS } from '../fixtures/pdfs';
import { createJpeg, findRedQuadrant } from '../fixtures/photos';
import { getButton, getViewer, openReview } from './documentsSteps';
import { expect, NETWORK_FAILURE, test } from './support';

const toPdfDocument = (bytes) => ({ mime: 'application/pdf', bytes });
const createPhotoDocument = async () => ({ mime: 'image/jpeg', bytes: await createJpeg() });

/** Waits until the page is drawn, by the color near its top-left corner. */
async function expectPageColor(scope, name, color) {
  async function readCornerColor() {
    const screenshot = await scope.getByRole('img', { name }).screenshot();
    const pixel = sharp(screenshot).extract({ left: 8, top: 8, width: 1, height: 1 });
    return [...(await pixel.removeAlpha().raw().toBuffer())];
  }
  await expect.poll(readCornerColor).toEqual(color);
}

async function openViewer(page) {
  await getButton(page, 'View document').click();
  const viewer = getViewer(page);
  await viewer.getByRole('img').first().waitFor();
  return viewer;
}

test('the approver can read every page of a PDF', async ({ openAs, organization }) => {
  const page = await openReview(openAs, organization, [toPdfDocument(await createPdf(4))]);
  const viewer = await openViewer(page);
  for (const [index, color] of PAGE_COLORS.entries()) {
    await expectPageColor(viewer, `Page ${index + 1} of 4`, color);
  }
  await expect(viewer.getByText('Page 4 of 4')).toBeVisible();
});

test('the review shows the first page of a scanned PDF', async ({ openAs, organization }) => {
  const page = await openReview(openAs, organization, [toPdfDocument(await createScannedPdf())]);
  await expectPageColor(page, 'Page 1 of 1', [0, 0, 0]);
});

test('"Try again" shows a PDF after pdf.js failed to download', async ({
  openAs,
  organization,
  allowErrors,
}) => {
  allowErrors(NETWORK_FAILURE);
  const documents = [await createPhotoDocument(), toPdfDocument(await createPdf())];
  const page = await openReview(openAs, organization, documents);
  await page.route('**/pdf.worker.min.mjs', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Next document').click();
  await getButton(page, 'Try again').click();
  await expectPageColor(page, 'Page 1 of 1', PAGE_COLORS[0]);
});

test('a pinch zooms a photo around the fingers', async ({ openAs, organization }) => {
  const page = await openReview(openAs, organization, [await createPhotoDocument()], {
    hasTouch: true,
  });
  const viewer = await openViewer(page);
  const session = await page.context().newCDPSession(page);
  for (const [type, radius] of [
    ['touchStart', 30],
    ['touchMove', 60],
    ['touchMove', 90],
  ]) {
    const touchPoints = [
      { x: 100 - radius, y: 400 },
      { x: 100 + radius, y: 400 },
    ];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect
    .poll(() => viewer.getByRole('img').boundingBox())
    .toMatchObject({ x: -200, width: 3 * 390 });
});

test('a mouse zooms a photo by double click and pans it by dragging', async ({
  openAs,
  organization,
}) => {
  const page = await openReview(openAs, organization, [await createPhotoDocument()]);
  const viewer = await openViewer(page);
  await page.mouse.dblclick(200, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 4 });
  await expect
    .poll(() => viewer.getByRole('img').boundingBox())
    .toMatchObject({ x: -200, width: 2.5 * 390 });
});

test('the viewer works by keyboard and holds the focus until Escape', async ({
  openAs,
  organization,
}) => {
  const page = await openReview(openAs, organization, [await createPhotoDocument()]);
  await getButton(page, 'View document').press('Enter');
  const viewer = getViewer(page);
  await getButton(viewer, 'Rotate').press('Enter');
  await expect.poll(async () => findRedQuadrant(await viewer.screenshot())).toBe('top-right');
  await page.keyboard.press('Tab');
  await expect(getButton(viewer, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'View document')).toBeFocused();
});

test('the viewer has no accessibility violation', async ({ openAs, organization }) => {
  const documents = [await createPhotoDocument(), toPdfDocument(await createPdf(2))];
  const page = await openReview(openAs, organization, documents);
  const viewer = await openViewer(page);
  for (const [colorScheme, name] of [
    ['light', 'Receipt photo'],
    ['dark', 'Page 1 of 2'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await viewer.getByRole('img', { name }).waitFor();
    const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
    expect(violations).toEqual([]);
    await getButton(viewer, 'Next document').click();
  }
});
