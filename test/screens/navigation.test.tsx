import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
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
