import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Linking,
  Modal,
  Platform,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { confirm, showMenu } from '../src/components/dialogs';
import { press, record, renderApp, type } from './support/renderApp';

const signedOut = { user: null, replies: { 'POST /auth/otp': () => ({}) } };
const sheets = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
const keyboard = (event) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 344 } }));

afterEach(() => keyboard('keyboardDidHide'));

if (Platform.OS === 'ios') {
  test("a menu's action runs only after the menu has gone", async () => {
    await renderApp();
    const run = jest.fn(sheets);
    await act(async () => void showMenu('Menu', [{ label: 'Share', run }]));
    const share = await screen.findByText('Share');
    act(() => fireEvent.press(share));
    await new Promise(process.nextTick);
    expect(run).not.toHaveBeenCalled();
    await waitFor(() => expect(run).toHaveReturnedWith([]));
  });

  test('a dialog waits for an open sheet, and does not open in the moment that it closes', async () => {
    await renderApp(signedOut);
    await press(/Terms/);
    const done = await screen.findByText('Done');
    await act(async () => void confirm({ title: 'Sure?', action: 'Yes' }));
    expect(sheets()).toEqual([expect.stringMatching(/Terms/)]);
    fireEvent.press(done);
    expect(sheets()).toEqual([]);
    expect(await screen.findByText('Sure?')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back at the sign-in code returns to the address, and only then leaves the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderApp(signedOut);
    await type(/Email/, 'owner@pahiya.example');
    await press('Send code');
    await screen.findByLabelText('Code');
    await pressBack();
    expect(screen.getByLabelText(/Email/)).toHaveDisplayValue('owner@pahiya.example');
    expect(exit).not.toHaveBeenCalled();
    await pressBack();
    expect(exit).toHaveBeenCalled();
  });

  test('Back ends a selection of photos and stays in the album', async () => {
    const album = record('album', { name: 'Ladakh' });
    await renderApp({ records: [album, record('photo', { albumId: album.id })], path: `albums/${album.id}` });
    await press(/^Select/);
    await screen.findByText(/selected/);
    await pressBack();
    expect(screen.getByRole('heading', { name: 'Ladakh' })).toBeOnTheScreen();
  });
}

test('a field that the keyboard covers is scrolled above it, with room for its error', async () => {
  await renderApp(signedOut);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  const fieldAt = (top) => View.prototype.measureLayout.mockImplementationOnce((_, tell) => tell(0, top, 358, 52));
  fireEvent(screen.getByLabelText(/Email/), 'focus');
  fireEvent(scroll, 'layout', { nativeEvent: { layout: { height: 500 } } });

  fieldAt(100);
  await keyboard('keyboardDidShow');
  expect(scroll.instance.scrollTo).not.toHaveBeenCalled();
  fieldAt(600);
  await keyboard('keyboardDidShow');
  expect(scroll.instance.scrollTo).toHaveBeenCalledWith({ y: 208 });
});

test('a refused form scrolls to a control that takes no typing', async () => {
  await renderApp({ user: { termsAcceptedAt: null } });
  const scroll = screen.UNSAFE_getByType(ScrollView);
  View.prototype.measureLayout.mockImplementationOnce((_, tell) => tell(0, 500, 358, 80));
  await press('Add my vehicle');
  await waitFor(() => expect(scroll.instance.scrollTo).toHaveBeenLastCalledWith({ y: 472 }));
});

test('a sheet puts away a keyboard that would cover it', async () => {
  await renderApp(signedOut);
  await keyboard('keyboardDidShow');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press(/Terms/);
  expect(dismiss).toHaveBeenCalled();
});

test("a screen reader says a field's error", async () => {
  await renderApp(signedOut);
  await press('Send code');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Email.*: \w/));
});

test('toasts clear the status bar, and lie on the title rather than a figure', async () => {
  await useSafeAreaInsets.withImplementation(
    () => ({ top: 59, right: 0, bottom: 34, left: 0 }),
    async () => {
      await renderApp();
      expect(screen.UNSAFE_getByType(Toaster).props.offset).toBe(63);
    },
  );
});

test("the phone's own controls follow the chosen theme", async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { services } = await renderApp();
  await act(() => services.preferences.choose({ theme: 'dark' }));
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  await act(() => services.preferences.choose({ theme: 'device' }));
  expect(setScheme).toHaveBeenLastCalledWith('unspecified');
});

test('the status bar turns dark again when a link opens a screen over the photo viewer', async () => {
  const photo = record('photo');
  const listen = jest.spyOn(Linking, 'addEventListener');
  await renderApp({ records: [photo], path: `photos/${photo.id}` });
  const barStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  expect(barStyle()).toBe('light-content');
  await act(async () => listen.mock.lastCall[1]({ url: 'pahiya://app/reminders' }));
  expect(barStyle()).toBe('dark-content');
});
