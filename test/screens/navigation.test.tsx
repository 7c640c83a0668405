import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { webViewCommands } from '../fakes/fake-web-view';
import { pressControl, renderApp } from '../support/render-app';

const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);

test('the editor keeps its native views under another tab, since iOS destroys those with display: none', async () => {
  await renderApp();
  await pressControl('button', 'Open demo');
  const webView = await screen.findByLabelText('Code editor');

  await pressControl('tab', 'Settings');

  const displayValues = listAncestors(webView).map(({ props }) => StyleSheet.flatten(props.style)?.display);
  expect(displayValues).not.toContain('none');
});

test('the symbol search leaves the editor attached, since its page runs the language server', async () => {
  await renderApp();
  await pressControl('button', 'Open demo');
  await screen.findByLabelText('Code editor');

  act(() => router.push('/symbols'));

  const ancestors = listAncestors(await screen.findByLabelText('Class, function or member'));
  expect(ancestors.map(({ props }) => props.stackPresentation)).toContain('containedTransparentModal');
});

test('the editor gives up the keyboard when another tab is shown', async () => {
  await renderApp();
  await pressControl('button', 'Open demo');
  await screen.findByLabelText('Code editor');
  webViewCommands.postMessage.mockClear();

  await pressControl('tab', 'Settings');

  expect(webViewCommands.postMessage).toHaveBeenCalledWith('{"type":"runAction","action":"blur"}');
});

if (Platform.OS === 'android') {
  test('Back closes the find bar and stays in the editor', async () => {
    await renderApp();
    await pressControl('button', 'Open demo');
    await pressControl('button', 'Find and replace');
    await screen.findByLabelText('Find');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByLabelText('Find')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Editor' })).toBeSelected();
  });
}
