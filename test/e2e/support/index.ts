export { expect } from '@playwright/test';
export * from '@waystamp/dev/builders';
export { NETWORK_FAILURE, REFUSED_REQUEST } from './errorLog';
export { test } from './fixtures';
export { readMails, receiveCode } from './mailbox';
export { requestCode, signIn } from './signIn';
export * from './actions';
export * from './locators';
export * from './network';
