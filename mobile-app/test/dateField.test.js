import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { press, record, renderApp } from './support/renderApp';

test("the day chosen in the platform's picker is stored as that calendar day", async () => {
  const car = record('vehicle');
  const toll = record('expense', { vehicleId: car.id });
  const { stored } = await renderApp({ records: [car, toll], path: `expense-form?id=${toll.id}` });
  const chosen = { timestamp: new Date(2026, 3, 1, 0, 30).getTime(), utcOffset: 0 };

  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', ...chosen });
  await press('Date');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: chosen });
    await press('Done');
  }
  await screen.findByText(/^1 Apr/);
  await press(/^Save/);
  expect(await stored('expense')).toMatchObject([{ date: '2026-04-01' }]);
});
