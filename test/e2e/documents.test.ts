import sharp from 'sharp';
import { createBrokenHeic, readDocumentFixture } from '../fixtures/documents';
import { createPdf, createPdfOfSize } from '../fixtures/pdfs';
import {
  createExifRotatedJpeg,
  createJpeg,
  createJpegWithLocation,
  createNoisyPng,
  createPng,
  findRedQuadrant,
} from '../fixtures/photos';
import { getButton, getViewer, openNewExpense, pickFiles, readUploads } from './documentsSteps';
import {
  createExpense,
  createTrip,
  expect,
  findRecords,
  NETWORK_FAILURE,
  readRecord,
  readStoredFile,
  test,
} from './support';

async function expectUpright(locator) {
  await expect.poll(async () => findRedQuadrant(await locator.screenshot())).toBe('top-left');
}

test.describe('refusals', () => {
  test('acceptance check 8: oversize file', async ({ openAs, organization }) => {
    const { page } = await openNewExpense(openAs, organization);
    await pickFiles(page, { 'hotel.pdf': await createPdfOfSize(11 * 1024 * 1024) });
    await expect(page.getByRole('alert')).toContainText('hotel.pdf is larger than 10 MB.');
    await expect(page.getByText('0 of 10')).toBeVisible();
  });

  test('a HEIC that fails to convert attaches nothing and keeps the form', async ({
    openAs,
    organization,
  }) => {
    const { page } = await openNewExpense(openAs, organization);
    await page.getByLabel('Merchant').fill('Taxi Berlin');
    await pickFiles(page, { 'IMG_0002.HEIC': createBrokenHeic() }, 'Photo');
    await expect(page.getByRole('alert')).toContainText('IMG_0002.HEIC could not be converted');
    await expect(page.getByText('0 of 10')).toBeVisible();
    await expect(page.getByLabel('Merchant')).toHaveValue('Taxi Berlin');
  });

  test('a mixed pick keeps its good files and names the cause for each other', async ({
    openAs,
    organization,
  }) => {
    const { page, expenseId } = await openNewExpense(openAs, organization);
    const pdf = await createPdf();
    await pickFiles(page, {
      'receipt.jpg': Buffer.alloc(0),
      'HOTEL.PDF': pdf,
      'bill.pdf': Buffer.from('Total: 12.50'),
      'statement.pdf': readDocumentFixture('password.pdf'),
      'partial.pdf': pdf.subarray(0, 200),
      'partial.jpg': (await createJpeg()).subarray(0, 1000),
      'TAXI.PNG': await createPng(),
    });
    const [hotel, taxi] = await readUploads(expenseId, 2);
    expect(hotel).toMatchObject({ mime: 'application/pdf', bytes: pdf });
    expect(await sharp(taxi.bytes).metadata()).toMatchObject({ format: 'png', width: 600 });
    expect((await page.getByRole('alert').innerText()).split('\n')).toEqual([
      expect.stringContaining('receipt.jpg is empty.'),
      'bill.pdf is not a JPEG, PNG, HEIC or PDF file.',
      expect.stringContaining('statement.pdf needs a password.'),
      expect.stringContaining('partial.pdf is damaged'),
      expect.stringContaining('partial.jpg is damaged'),
    ]);
  });

  test('an eleventh file is refused', async ({ openAs, organization }) => {
    const { page, expenseId } = await openNewExpense(openAs, organization);
    const pdf = await createPdf();
    const entries = Array.from({ length: 11 }, (_, index) => [`bill-${index + 1}.pdf`, pdf]);
    await pickFiles(page, Object.fromEntries(entries.slice(0, 9)));
    await pickFiles(page, Object.fromEntries(entries.slice(9)));
    await expect(page.getByRole('alert')).toHaveText(
      'bill-11.pdf was not added. An expense can have at most 10 documents.',
    );
    expect(await readUploads(expenseId, 10)).toHaveLength(10);
  });
});

test.describe('photos', () => {
  test('a HEIC is stored as JPEG, and the approver sees it', async ({ openAs, organization }) => {
    const trip = await createTrip(organization.employee, { status: 'approved' });
    const { id } = await createExpense(trip, { documents: [] });
    const page = await openAs(organization.employee, { path: `/expenses/${id}/edit` });
    await pickFiles(page, { 'IMG_0001.HEIC': readDocumentFixture('receipt.heic') }, 'Photo');
    await getButton(page, 'Submit').click();
    await expect.poll(() => readRecord('expenses', id)).toMatchObject({ status: 'submitted' });

    const [{ mime, bytes }] = await readUploads(id);
    expect([mime, (await sharp(bytes).metadata()).format]).toEqual(['image/jpeg', 'jpeg']);
    const approverPage = await openAs(organization.approver, { path: `/approvals/expense/${id}` });
    await expectUpright(getButton(approverPage, 'View document'));
  });

  test('an EXIF-rotated photo is upright in storage, thumbnail and viewer', async ({
    openAs,
    organization,
  }) => {
    const { page, expenseId } = await openNewExpense(openAs, organization);
    await pickFiles(page, { 'sideways.jpg': await createExifRotatedJpeg() }, 'Camera');
    const [{ bytes }] = await readUploads(expenseId);
    expect(await findRedQuadrant(bytes)).toBe('top-left');
    const thumbnail = getButton(page, 'View document 1, photo');
    await expectUpright(thumbnail);
    await thumbnail.click();
    await expectUpright(getViewer(page));
  });

  test('a photo is stored without its location', async ({ openAs, organization }) => {
    const { page, expenseId } = await openNewExpense(openAs, organization);
    const photo = await createJpegWithLocation();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    await pickFiles(page, { 'lunch.jpg': photo }, 'Photo');
    const [{ bytes }] = await readUploads(expenseId);
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  test('large photos shrink by area and are stored as JPEG', async ({ openAs, organization }) => {
    const { page, expenseId } = await openNewExpense(openAs, organization);
    await pickFiles(page, {
      'twelve-megapixels.jpg': await createJpeg(3000, 4000),
      'long.jpg': await createJpeg(600, 6000),
      'photograph.png': await createNoisyPng(1000, 1200),
    });
    const uploads = await readUploads(expenseId, 3);
    expect(await Promise.all(uploads.map(({ bytes }) => sharp(bytes).metadata()))).toMatchObject([
      { format: 'jpeg', width: 1732, height: 2309 },
      { format: 'jpeg', width: 600, height: 6000 },
      { format: 'jpeg', width: 1000, height: 1200 },
    ]);
  });
});

test('a PDF attaches offline, without pdf.js, and uploads on reconnection', async ({
  openAs,
  organization,
  allowErrors,
}) => {
  allowErrors(NETWORK_FAILURE);
  const { page, expenseId } = await openNewExpense(openAs, organization);
  const pdf = readDocumentFixture('edit-restricted.pdf');
  await page.context().setOffline(true);
  await pickFiles(page, { 'hotel.pdf': pdf });
  await expect(getButton(page, 'View document 1, PDF')).toBeVisible();
  await page.context().setOffline(false);
  expect(await readUploads(expenseId)).toMatchObject([{ bytes: pdf }]);
});

test('removing a document deletes its stored file', async ({ openAs, organization }) => {
  const { page, expenseId } = await openNewExpense(openAs, organization);
  await pickFiles(page, { 'hotel.pdf': await createPdf() });
  const [{ object_path }] = await readUploads(expenseId);
  await getButton(page, 'Remove document 1').click();
  await getButton(page, 'Remove').click();
  await expect.poll(() => findRecords('attachments', { expense_id: expenseId })).toEqual([]);
  await expect(readStoredFile(object_path)).rejects.toThrow('ENOENT');
});
