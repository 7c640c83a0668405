import { render, screen, userEvent } from '@testing-library/react-native';
import { createNodeDevice } from '../../dev/node/node-device';
import { createRootComponent } from '../../src/create-root-component';
import { Engine } from '../../src/lib/engine/engine';
import { NativeBridgedWebView } from '../../src/native/NativeBridgedWebView';
import { routeContext } from '../../src/route-context';
import { createFakeSpawn, type ScriptedRun } from '../fakes/fake-spawn';
import { createTemporaryDirectory } from './temporary-files';

// A route that fails to load during a render only unmounts the tree. Here it fails with its error.
for (const routeKey of routeContext.keys()) routeContext(routeKey);

/** Renders the whole app with native components, real storage and a scripted `spawn`. */
export async function renderApp(getScript?: (command: string[]) => ScriptedRun) {
  const { spawn, commands } = createFakeSpawn(getScript);
  jest.spyOn(Engine.prototype, 'createSpawn').mockReturnValue(spawn);
  const platform = {
    ...createNodeDevice(createTemporaryDirectory()),
    playSuccessHaptic: jest.fn(() => Promise.resolve()),
    applySystemAppearance: jest.fn(),
    setKeepAwake: jest.fn(() => Promise.resolve()),
    BridgedWebView: NativeBridgedWebView,
  };
  const Root = createRootComponent(platform);
  render(<Root />);
  await screen.findByRole('tab', { name: 'Projects' });
  return { platform, commands };
}

export async function pressControl(role: 'button' | 'tab', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
