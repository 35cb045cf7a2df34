import { expect, type Page } from '@playwright/test';
import { getRelativeDate } from '@waystamp/dev/builders';
import { createJpeg } from '../../fixtures/photos';
import { getButton, getField, getSheet, getTimelineRows } from './locators';

export async function chooseOption(
  page: Page,
  label: string,
  optionName: string | RegExp,
  searchText?: string,
) {
  await getButton(page, label).click();
  if (searchText) await getField(getSheet(page), 'Search').fill(searchText);
  await getSheet(page).getByRole('radio', { name: optionName }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

/** Fills the open trip editor with a valid trip to Lisbon that starts today. */
export async function fillTripForm(page: Page, overrides: Record<string, string> = {}) {
  await chooseOption(page, 'Country', 'Portugal', 'portu');
  await fillFields(page, {
    Purpose: 'Partner summit',
    'Destination city': 'Lisbon',
    'Start date': getRelativeDate(0),
    'End date': getRelativeDate(2),
    'Estimated cost': '960',
    ...overrides,
  });
}

export async function attachPhoto(page: Page) {
  await getButton(page, 'Add document').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Photo').click(),
  ]);
  await fileChooser.setFiles({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await expect(getButton(page, /^View document 1/)).toBeVisible();
}

/** Submits the open editor, and waits for the item's detail. */
export async function submitEditor(page: Page) {
  await getButton(page, 'Submit').click();
  await expect(getTimelineRows(page).last()).toContainText('Submitted by you');
}

/** Presses a button, then the button of the same name in the sheet that it opens. */
export async function confirmAction(
  page: Page,
  label: string,
  valuesByLabel: Record<string, string> = {},
) {
  await getButton(page, label).click();
  await fillFields(page, valuesByLabel);
  await getButton(getSheet(page), label).click();
}
