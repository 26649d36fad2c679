import { act, screen } from '@testing-library/react-native';
import { press, record, renderApp, type } from './support/renderApp';

test('a vehicle added with no network is stored on the phone and shown as waiting', async () => {
  const { stored } = await renderApp();
  await press('Add vehicle');
  await type('Number plate', 'mh-12 ab 1234');
  await type('Make', 'Honda');
  await type('Model', 'Activa');
  await press('Bike', 'radio');
  await press('Save vehicle');

  await screen.findByText('Default vehicle');
  expect(await stored('vehicle')).toMatchObject([{ type: 'bike', model: 'Activa', plate: 'MH12AB1234' }]);
  await press('Back');
  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
});

test('saving a form in miles leaves untouched figures exactly as they were stored', async () => {
  const car = record('vehicle', { odometerKm: 9601, mileageKmpl: 17.43 });
  const { services, stored } = await renderApp({ records: [car], path: `vehicles/${car.id}` });
  const [before] = await stored('vehicle');

  for (const [round, units] of ['mi', 'km', 'mi', 'km'].entries()) {
    await act(() => services.preferences.choose({ units }));
    await press('Edit vehicle');
    expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue(units === 'mi' ? '5966' : '9601');
    await type('Variant', `V${round}`);
    await press('Save vehicle');
    await screen.findByText(`V${round}`);
  }
  expect(await stored('vehicle')).toEqual([{ ...before, variant: 'V3' }]);
});
