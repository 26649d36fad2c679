import { act, screen, waitFor } from '@testing-library/react-native';
import { deviceServices } from '../src/services/deviceServices';
import { press, record, renderApp, USER } from './support/renderApp';

const PURCHASE = { receipt: 'receipt', expiresAt: '2099-06-15T06:00:00.000Z' };
const PREMIUM = { ...USER, isPremium: true, premiumUntil: PURCHASE.expiresAt };

const billingWith = (methods) => ({
  getOffers: async () => [{ id: 'yearly', months: 12, priceInr: 1200 }],
  purchase: async () => ({ status: 'purchased', ...PURCHASE }),
  restore: async () => null,
  entitlement: async () => null,
  ...methods,
});

async function renderWithStore({ billing, reply = PREMIUM, ...options }) {
  const sent = [];
  const replies = { 'POST /me/purchases': ({ data }) => (sent.push(JSON.parse(data)), reply) };
  const { services } = await renderApp({ ...options, replies, services: { billing: billingWith(billing) } });
  return { sent, account: () => services.session.state.getState().user };
}

test('buying at the vehicle limit goes on to the vehicle form', async () => {
  const { sent } = await renderWithStore({ records: [record('vehicle'), record('vehicle')] });
  await press('Add vehicle');
  await screen.findByText('The free plan holds 2 vehicles');
  await press('Get Premium for ₹1,200');
  expect(await screen.findByLabelText('Number plate')).toBeOnTheScreen();
  expect(sent).toEqual([{ receipt: 'receipt' }]);
});

test("the store's word alone grants nothing when the server refuses the receipt", async () => {
  const { account } = await renderWithStore({ path: 'premium', reply: { error: { code: 'receiptRefused' } } });
  await press('Get Premium for ₹1,200');
  await screen.findByText(/We couldn't accept that purchase/);
  expect(account().isPremium).toBe(false);
});

test('a renewal is sent by itself at launch, without claiming a purchase that another account made', async () => {
  const user = { isPremium: true, premiumUntil: '2098-06-15T06:00:00.000Z' };
  const { sent, account } = await renderWithStore({ user, billing: { entitlement: async () => PURCHASE } });
  await waitFor(() => expect(account().premiumUntil).toBe(PURCHASE.expiresAt));
  expect(sent).toEqual([{ receipt: 'receipt', renewalOnly: true }]);
});

test('a purchase that the server already knows is not sent again', async () => {
  const entitlement = jest.fn(async () => PURCHASE);
  const { sent } = await renderWithStore({ user: PREMIUM, path: 'premium', billing: { entitlement } });
  await screen.findByText('Yours until 15 Jun 2099');
  await waitFor(() => expect(entitlement).toHaveBeenCalled());
  await act(async () => {});
  expect(sent).toEqual([]);
});

test("turning notifications on asks the phone, and after a refusal opens the phone's settings", async () => {
  let permission = 'askable';
  const notifications = {
    ...deviceServices.notifications,
    permission: async () => permission,
    ask: jest.fn(async () => (permission = 'refused')),
    openSettings: jest.fn(),
  };
  await renderApp({ path: 'settings', services: { notifications } });
  await press('Notifications', 'switch');
  await screen.findByText("Blocked. Allow them in your phone's settings.");
  expect(notifications.openSettings).not.toHaveBeenCalled();

  await press('Notifications', 'switch');
  expect(notifications.ask).toHaveBeenCalledTimes(1);
  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Install Pahiya')).toBeNull();
});

test('a deletion that cannot reach the server says so and clears nothing', async () => {
  const { stored } = await renderApp({ path: 'settings/delete-account', records: [record('vehicle')] });
  await press('Delete my account');
  await press('Yes, delete it');
  await press('Sign out anyway');
  await screen.findByText(/You're offline/);
  expect(await stored('vehicle')).toHaveLength(1);
});

test('an account that is being deleted shows only the offer to keep it', async () => {
  await renderApp({
    user: { deletionRequestedAt: '2027-03-01T10:00:00.000Z' },
    replies: { 'DELETE /me/deletion': () => USER },
  });
  await screen.findByText(/erased on 15 Mar 2027/);
  expect(screen.queryByRole('tab')).toBeNull();
  await press('Keep my account');
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

test('the privacy notice opens before sign-in, with no network', async () => {
  await renderApp({ user: null });
  await press('Privacy notice');
  expect(await screen.findByText(/^Your data is never sold\./)).toBeOnTheScreen();
});
