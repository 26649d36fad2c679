import { screen } from '@testing-library/react-native';
import { SAMPLES } from '../../test/support/samples';
import { press, renderApp, type } from './support/renderApp';
import { realServer } from './support/realServer';

const call = realServer();
const replies = { 'POST /sync': ({ data }) => call('post', '/sync', JSON.parse(data)) };

test('a phone pulls its garage, and settles a variant that was changed elsewhere while its form was open', async () => {
  const { id } = await call('post', '/vehicles', { ...SAMPLES.vehicle(), odometerKm: 45_000 });
  const { stored } = await renderApp({ replies, isNewDevice: true, path: `vehicles/${id}` });
  await press('Edit vehicle');
  await type('Variant', 'Old');
  await type('Year', '2019');
  await call('patch', `/vehicles/${id}`, { variant: 'New' });
  await press('Save vehicle');

  await screen.findByText(/New/);
  await press('Back');
  await press(/1 change needs you/);
  expect(await screen.findByText('Variant: New')).toBeOnTheScreen();
  expect(await call('get', `/vehicles/${id}`)).toMatchObject({ variant: 'New', year: 2019 });

  await press('Use this instead');
  await screen.findByText('All backed up');
  expect(await call('get', `/vehicles/${id}`)).toMatchObject({ variant: 'Old', year: 2019 });
  expect(await stored('vehicle')).toMatchObject([{ variant: 'Old', odometerKm: 45_000 }]);
});
