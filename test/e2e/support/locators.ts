import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const getButton = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });
export const getHeading = (scope: Scope, name: Name) =>
  scope.getByRole('heading', { name, exact: true });
export const getTab = (page: Page, name: string) => page.getByRole('tab', { name });
export const getSheet = (page: Page) => page.getByRole('dialog').last();
export const getPushBanner = (page: Page) => page.getByRole('alert', { name: 'Notification' });
export const getTimelineRows = (page: Page) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

// Screens beneath the current one stay in the page, hidden.
export const getText = (scope: Scope, text: Name) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const getField = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
