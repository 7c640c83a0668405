import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp } from '../support/render-app';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('a save is announced and plays a haptic', async () => {
  const { platform } = await renderApp();
  await pressControl('button', 'Open demo');

  await pressControl('button', 'Save');

  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved'));
  expect(platform.playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('the end of a run is announced', async () => {
  await renderApp(() => ({ stdout: 'no', exitCode: 2 }));
  await pressControl('button', 'Open demo');

  await pressControl('button', 'Run');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('php index.php: Failed · code 2'),
  );
});
