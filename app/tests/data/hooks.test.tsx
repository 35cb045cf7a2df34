import { act, create } from 'react-test-renderer';
import { useAttachments } from '../../data/hooks/attachments';
import { useCounts } from '../../data/hooks/counts';
import { useCategories } from '../../data/hooks/directory';
import { useDraftState } from '../../data/hooks/drafts';
import { useExpenses, useItem, useTrips, useTripSpend } from '../../data/hooks/items';
import { useNotifications } from '../../data/hooks/notifications';
import { CurrentSession } from '../../data/hooks/useView';
import { buildExpense, buildExpenseContent, buildTrip } from './support/records';
import { advanceTime, employee, server, startDevice } from './support/scenario';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

let device;

beforeEach(async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip' }));
  server.put('expenses', buildExpense(employee, { id: 'expense', trip_id: 'trip' }));
  server.put('expenses', buildExpense(employee, { status: 'approved', spent_on: '2020-01-01' }));
  device = await startDevice();
});

/** Returns the hook's value at each render. */
async function renderHook(useValue) {
  const values = [];
  const recordValue = (value) => values.push(value);
  function Probe() {
    recordValue(useValue());
    return null;
  }
  const renderer = await act(async () =>
    create(
      <CurrentSession value={device.session}>
        <Probe />
      </CurrentSession>,
    ),
  );
  await act(() => advanceTime());
  return { values, unmount: () => act(async () => renderer.unmount()) };
}

function typeMerchant(merchant) {
  const content = buildExpenseContent({ merchant });
  return act(() => device.commands.saveDraft('expense', 'expense', content));
}

test('a keystroke in an editor renders no list and no count', async () => {
  const { values } = await renderHook(() => [useExpenses({}), useTrips({}), useCounts()]);
  const renderCount = values.length;
  device.commands.beginEditing('expense', 'expense');
  await typeMerchant('Hotel');

  expect(values).toHaveLength(renderCount);
});

test('a list shows the typed text as soon as the editor closes', async () => {
  const { values } = await renderHook(() => useExpenses({}));
  const closeEditor = device.commands.beginEditing('expense', 'expense');
  await typeMerchant('Hotel');
  await act(async () => closeEditor());

  expect(values.at(-1).items[0].merchant).toBe('Hotel');
});

test('the sync of a draft renders nothing that is unrelated to it', async () => {
  const { values } = await renderHook(() => [
    useExpenses({ status: 'approved' }),
    useTrips({}),
    useItem('trip', 'trip'),
    useDraftState('trip', 'trip'),
    useAttachments({ id: 'expense', owner_id: employee.id }),
    useCategories(),
    useNotifications(),
    useCounts(),
  ]);
  const renderCount = values.length;
  await typeMerchant('Hotel');
  await act(() => advanceTime());

  expect(values).toHaveLength(renderCount);
});

test('unchanged rows keep their identity when another row changes', async () => {
  const { values } = await renderHook(() => useExpenses({}));
  const unchangedRow = values.at(-1).items[1];
  await typeMerchant('Hotel');

  expect(values.at(-1).items[1]).toBe(unchangedRow);
});

test('an open item changes in place', async () => {
  const { values } = await renderHook(() => useItem('trip', 'trip'));
  await act(async () =>
    server.update('travelRequests', 'trip', { status: 'approved', revision: 3 }),
  );

  expect(values.at(-1).record.status).toBe('approved');
});

test('unmounting stops the listener', async () => {
  const listenerCount = server.listeners.size;
  const { unmount } = await renderHook(() => useExpenses({ tripId: 'trip' }));
  expect(server.listeners.size).toBe(listenerCount + 1);
  await unmount();

  expect(server.listeners.size).toBe(listenerCount);
});

test("a trip's spend shows at once for the next expense of that trip", async () => {
  const spend = [{ category_id: 'meals', currency: 'EUR', approved_hundredths: 1250 }];
  server.update('travelRequests', 'trip', { spend });
  const expense = server.get('expenses', 'expense');
  await renderHook(() => useTripSpend(expense));
  const { values } = await renderHook(() => useTripSpend({ ...expense, id: 'next' }));

  expect(values[0]).toEqual(spend);
});
