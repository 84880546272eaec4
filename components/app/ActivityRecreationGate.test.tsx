import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { captureWarnings } from '@/test/captureWarnings';

import { ActivityRecreationGate } from './ActivityRecreationGate';

function renderRoot(device) {
  return render(
    <ActivityRecreationGate device={device}>
      <Text>Home</Text>
    </ActivityRecreationGate>,
  );
}

it('shows the app without a reload on the first mount', () => {
  const device = { reloadNativeModules: jest.fn() };

  renderRoot(device);

  expect(screen.getByText('Home')).toBeOnTheScreen();
  expect(device.reloadNativeModules).not.toHaveBeenCalled();
});

it('reloads instead of showing the app on a second mount', () => {
  const device = { reloadNativeModules: jest.fn().mockResolvedValue() };
  renderRoot(device).unmount();

  renderRoot(device);

  expect(screen.queryByText('Home')).toBeNull();
  expect(device.reloadNativeModules).toHaveBeenCalledTimes(1);
});

it('shows the app when the reload fails', async () => {
  captureWarnings();
  const device = { reloadNativeModules: jest.fn().mockRejectedValue(new Error('No activity')) };
  renderRoot(device).unmount();

  renderRoot(device);

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
