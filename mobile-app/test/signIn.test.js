import { Buffer } from 'node:buffer';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import storage from '../src/services/storage';
import tokens from '../src/services/tokens';
import { press, renderApp, type, USER } from './support/renderApp';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
  };
});

const accessToken = `head.${Buffer.from(JSON.stringify({ sub: USER.id, iat: 0, exp: 900 })).toString('base64url')}.seal`;

test('a new owner signs in by phone, is onboarded, and has tokens only in the secure store', async () => {
  const replies = {
    'GET /setup': () => ({ phoneSignIn: true }),
    'POST /auth/otp': jest.fn(() => ({})),
    'POST /auth/verify': ({ data }) =>
      JSON.parse(data).code === '123456'
        ? { accessToken, refreshToken: 'the-refresh-token', user: { id: USER.id, handle: null } }
        : { status: 401, error: { code: 'wrongCode' } },
    'PATCH /me': jest.fn(() => USER),
  };
  await renderApp({ user: null, replies, services: { storage, tokens } });
  await type('Mobile number', '098765-43210');
  await press('Send code');
  await type('Code', '654321');
  await screen.findByText(/That code isn't right/);
  await type('Code', '१२३ ४५६');

  await type('Your name', 'New Owner');
  await type('City or town', 'Kota');
  expect(screen.getByLabelText('State')).toHaveDisplayValue('Rajasthan');
  await type('City or town', 'Small Town');
  expect(screen.getByLabelText('State')).toHaveDisplayValue('');
  await type('State', 'orissa');
  await press(/18 or over/, 'switch');
  await press('Add my vehicle');
  expect(await screen.findByLabelText('Number plate')).toBeOnTheScreen();

  expect(JSON.parse(replies['POST /auth/otp'].mock.calls[0][0].data).phone).toBe('+919876543210');
  expect(JSON.parse(replies['PATCH /me'].mock.calls[0][0].data)).toMatchObject({ city: 'Small Town', state: 'Odisha' });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', expect.stringContaining('the-refresh-token'), {
    keychainAccessible: 'afterFirstUnlock',
  });
  expect(await tokens.read()).toMatchObject({ refreshToken: 'the-refresh-token' });
  expect((await storage.read(await storage.keys(''))).join()).not.toContain('the-refresh-token');
});

test('a code that came before the app was restarted can be typed without asking for another', async () => {
  const replies = { 'GET /setup': () => ({ phoneSignIn: true }), 'POST /auth/otp': jest.fn() };
  await renderApp({ user: null, replies });
  await type('Mobile number', '9876543210');
  await press('I already have a code');
  expect(await screen.findByText(/\+91 98765 43210/)).toBeOnTheScreen();
  expect(replies['POST /auth/otp']).not.toHaveBeenCalled();
});
