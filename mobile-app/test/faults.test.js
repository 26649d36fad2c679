import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { memoryStorage } from '../../test/support/memoryStorage';
import { pictureFile } from './standIns/camera';
import { press, record, renderApp, type } from './support/renderApp';

/** Gives the storage as a kill at this moment would leave it. */
function kill({ storage }) {
  const left = memoryStorage(new Map(storage.values));
  screen.unmount();
  return left;
}

test('a keystore that keeps throwing ends the sign-in as an expiry does, with the outbox whole', async () => {
  const broken = () => Promise.reject(new Error('Could not decrypt the value'));
  const { stored } = await renderApp({
    records: [record('vehicle')],
    services: { tokens: { read: broken, write: broken, clear: broken } },
    replies: { 'POST /auth/refresh': () => ({ status: 401, error: { code: 'unauthorized' } }) },
  });
  await screen.findByText(/Everything you saved is still on this phone/);
  expect(await stored('vehicle')).toHaveLength(1);
});

test('a sign-out with no signal reaches the server at a later launch', async () => {
  const replies = {};
  const { services } = await renderApp({ path: 'settings', replies });
  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByText('Send code');

  const signOut = (replies['POST /auth/sign-out'] = jest.fn(() => ({})));
  await renderApp({ user: null, services: { storage: kill(services) }, replies });
  await waitFor(() => expect(JSON.parse(signOut.mock.calls[0][0].data)).toEqual({ refreshToken: 'refresh' }));
  // The first app was not really killed, and would go on trying.
  await services.session.finishSignOut();
});

test('killed while the camera is open, the form comes back with its words and the photo', async () => {
  jest.spyOn(File.prototype, 'modificationTime', 'get').mockImplementation(Date.now);
  const { services } = await renderApp({ records: [record('vehicle')], path: 'build-entry?part=Fog%20lamps' });
  await type('Cost', '4,500');
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Add photos');
  await press('Camera');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  const storage = kill(services);
  pictureFile();

  const { stored } = await renderApp({ services: { storage } });
  await screen.findByLabelText('Remove photo 1');
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('4,500');
  await press('Save entry');
  await screen.findByText('Saved to your build log');
  const [photo] = await stored('photo');
  expect(await stored('buildEntry')).toMatchObject([{ title: 'Fog lamps', costInr: 4500, photoIds: [photo.id] }]);
});

test('the app names its release, and one that is too old says so and goes on working', async () => {
  const sync = jest.fn(() => ({ status: 426, error: { code: 'updateRequired' } }));
  await renderApp({ records: [record('vehicle')], services: { release: '1.0.7' }, replies: { 'POST /sync': sync } });
  await screen.findByText('Update to back up');
  expect(screen.getByText(/Swift/)).toBeOnTheScreen();
  expect(JSON.parse(sync.mock.calls[0][0].data).release).toBe('1.0.7');
});

if (Platform.OS === 'ios') {
  test('only a swipe from the edge goes back, and from a half-filled form it asks first', async () => {
    await renderApp({ records: [record('vehicle')], path: 'build-entry?part=Fog%20lamps' });
    const top = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1).props;
    // Left undefined, this is on from iOS 26.
    expect(top()).toMatchObject({ fullScreenSwipeEnabled: 'false' });
    expect(top().gestureEnabled).not.toBe(false);

    await type('Cost', '4,500');
    await waitFor(() => expect(top().preventNativeDismiss).toBe(true));
    await act(async () => top().onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
    await press('Keep editing');
    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('4,500');
  });
}
