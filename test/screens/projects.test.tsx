import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/render-app';

async function submitNewProject(name) {
  await pressControl('button', 'New');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressControl('button', 'Create project');
}

test('an empty name is refused beside the field', async () => {
  await renderApp();

  await submitNewProject('   ');

  expect(await screen.findByText('Enter a name.')).toBeVisible();
});

test('a full disk is explained, and the name stays in its field', async () => {
  const { platform } = await renderApp();
  jest.spyOn(platform.files, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

  await submitNewProject('katas');

  expect(await screen.findByText(/^This device has no free storage/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('katas');
});

test.each(['Editor', 'Terminal', 'Tools'])('%s says that no project is open', async (tabName) => {
  await renderApp();

  await pressControl('tab', tabName);

  expect(await screen.findByText('No project open')).toBeVisible();
});
