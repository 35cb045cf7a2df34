import { emailSchema, phoneFieldsSchema } from '../src/schemas';
import { formatCode, normalizeCode } from '../src/signIn';
import { isSameName, toSearchKey } from '../src/text';

test('an address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(" Maya.O'Neil+trips@Example.com ")).toBe(
    "maya.o'neil+trips@example.com",
  );
});

test.each([
  'maya',
  'maya@example',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is not an address', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['0123 4567\n', '01234567'],
  ['0123-4567', '01234567'],
  ['０１２３４５６７', '01234567'],
  ['o1ab il9z', '01AB119Z'],
])('the code %j is read as %s', (text, expectedCode) => {
  expect(normalizeCode(text)).toBe(expectedCode);
});

test.each([
  ['0123', '0123'],
  ['01234567', '0123 4567'],
])('the code %s is shown as %j', (code, expectedText) => {
  expect(formatCode(code)).toBe(expectedText);
});

test.each([
  ['  Tomás   LIMA ', 'tomas lima'],
  ['Søren Weiß', 'soren weiss'],
  ['Łukasz Yılmaz', 'lukasz yilmaz'],
])('%j is searched as %j', (text, expectedKey) => {
  expect(toSearchKey(text)).toBe(expectedKey);
});

test('names that differ only in case and spacing are the same', () => {
  expect(isSameName(' client  MEALS', 'Client meals')).toBe(true);
});

test.each([
  ['+49 (0)30 123–456', true],
  ['202.555.0142 ext. 7', true],
  ['', true],
  ['call me', false],
])('the phone number %j is accepted: %s', (phone, isAccepted) => {
  expect(phoneFieldsSchema.safeParse({ phone }).success).toBe(isAccepted);
});
