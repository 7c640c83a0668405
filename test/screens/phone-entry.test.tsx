import '../support/mock-native-modules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const Root = registerComponent.mock.calls.at(-1)[1]();

async function findEngineUrl() {
  return (await screen.findByLabelText('PHP engine', { includeHiddenElements: true })).props.source.uri;
}

test('the phone entry shows the first-launch screen and loads the engine from loopback', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Open demo' })).toBeVisible();
  expect(await findEngineUrl()).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[\da-f-]{36}\/engine\.html$/);
});

test('a root that Android mounts again uses the services that already run', async () => {
  const { unmount } = render(<Root />);
  const firstUrl = await findEngineUrl();

  unmount();
  render(<Root />);

  expect(await findEngineUrl()).toBe(firstUrl);
});
