import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { admin, employee, launchApp, openTab, pressControl } from './support/launchApp';

/** A phone throws on text outside a Text element; the test renderer and a browser do not. */
function findBareText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareText);
}

/** A theme name or CSS value that reaches a native view is silently ignored there. */
function findUnresolvedStyles(node) {
  if (typeof node === 'string') return [];
  const invalidEntries = Object.entries(StyleSheet.flatten(node.props.style) ?? {}).filter(
    ([property, value]) =>
      typeof value === 'string' &&
      /color|radius|padding|margin|gap|width|height|size|basis|top|left|right|bottom/i.test(
        property,
      ) &&
      !/^(#|rgb|transparent$|auto$|-?[\d.]+%$)/.test(value),
  );
  return [...invalidEntries, ...(node.children ?? []).flatMap(findUnresolvedStyles)];
}

test.each([
  ['Waystamp', undefined, undefined, []],
  ['Trips', employee, 'Trips', []],
  ['Pending', employee, 'Trips', ['1 Pending']],
  ['Trip', employee, 'Trips', [/Lisbon, Portugal/]],
  ['New trip', employee, 'Trips', ['New trip', 'Submit']],
  ['Country', employee, 'Trips', ['New trip', 'Country']],
  ['Expenses', employee, 'Expenses', []],
  ['Expense', employee, 'Expenses', [/Taxi/]],
  ['New expense', employee, 'Expenses', ['New expense', 'Submit']],
  ['Inbox', employee, 'Inbox', []],
  ['Approvals', admin, 'Approvals', []],
  ['Review', admin, 'Approvals', [/Maya Okafor/]],
  ['Return for changes', admin, 'Approvals', [/Maya Okafor/, 'Return']],
  ['Profile', admin, 'Profile', []],
  ['Send announcement', admin, 'Profile', ['Send announcement']],
  ['Users', admin, 'Profile', ['Users']],
  ['New user', admin, 'Profile', ['Users', 'New user']],
  ['User', admin, 'Profile', ['Users', /Maya Okafor/]],
  ['Categories', admin, 'Profile', ['Categories']],
  ['Edit category', admin, 'Profile', ['Categories', /Meals/]],
])('"%s" renders as valid native views', async (title, user, tabName, buttonNames) => {
  await launchApp(user);
  if (tabName) await openTab(tabName);
  for (const buttonName of buttonNames) await pressControl(buttonName);

  const rootNodes = [screen.toJSON()].flat();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(rootNodes.flatMap(findBareText)).toEqual([]);
  expect(rootNodes.flatMap(findUnresolvedStyles)).toEqual([]);
});
