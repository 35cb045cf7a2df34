import { expect, type Page } from '@playwright/test';
import { receiveCode } from './mailbox';

/** Submits the email form, opening the app first if the page is blank. Returns the mailed code. */
export async function requestCode(page: Page, email: string): Promise<string> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('Organization email').fill(email);
  return receiveCode(email, () => page.getByRole('button', { name: 'Continue' }).click());
}

/** Signs in through the form, with the code that was really mailed. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  const codeField = page.getByLabel('Sign-in code');
  await codeField.fill(await requestCode(page, email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(codeField).toBeHidden();
  await expect(page.getByRole('heading').first()).toBeVisible();
}
