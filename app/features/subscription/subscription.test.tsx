import { launchApp, openTab, tap } from '@test/app';
import { seed, setClock } from '@test/seed';
import { screen } from '@testing-library/react-native';
import { setOnline } from '@test/stand-ins/expo-network';
import { DAY_MS } from '@/domain/calendar';
import { refuse } from '@/domain/result';
import { activeEntitlement } from './services/activeEntitlement';
import { billing } from './services/billing';

test.each([
  [true, 0, true],
  [true, 1, false],
  [false, 3 * DAY_MS, true],
  [false, 3 * DAY_MS + 1, false],
])('online %s, %i ms after it expires: Pro is %s', async (online, sinceExpiry, pro) => {
  const expiresAt = Date.UTC(2027, 0, 5);
  await seed({ entitlement: [{ id: 1, pro: true, plan: 'monthly', expiresAt, checkedAt: 0 }] });
  setOnline(online);
  setClock(expiresAt + sinceExpiry);
  expect((await activeEntitlement()) !== null).toBe(pro);
});

test('a slow store can be canceled, a refusal leaves the user free, and a purchase unlocks Pro', async () => {
  jest
    .spyOn(billing, 'purchase')
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce(refuse({ kind: 'declined' }));
  await seed();
  await launchApp();
  await openTab('Settings');
  await tap('Subscription, Free');
  await screen.findByText(/^Nothing is charged/);

  await tap('Start free trial');
  screen.getByLabelText('Loading');
  await tap('Cancel');
  await tap('Start free trial');
  await screen.findByText("The purchase didn't go through");
  await tap('OK');
  await tap('Restore purchases');
  await screen.findByText('No subscription was found');
  await tap('OK');
  expect(await activeEntitlement()).toBeNull();

  await tap(/^Monthly/, 'radio');
  await tap('Subscribe');
  await screen.findByRole('button', { name: /^Subscription, Pro, monthly, through/ });
});
