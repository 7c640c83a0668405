import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform, StyleSheet } from 'react-native';
import { Dialog } from '../../src/components/ui/Dialog';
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

test('two dialogs are shown at once, without the Modal that iOS presents only once', async () => {
  const dialogs = ['First', 'Second'].map((title) => <Dialog key={title} title={title} buttons={[]} />);

  render(<>{dialogs}</>);

  expect(await screen.findByText('Second')).toBeVisible();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
});
