import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchServices, listStorage } from '../../../test/support/services-fixture';

test('Cancel stops a folder import after the current item, and leaves nothing', async (context) => {
  const { device, projectImporter } = await launchServices(context);
  const copyInto = context.mock.fn(async (directoryPath) => {
    await device.files.writeFile(`${directoryPath}/index.php`, '');
    projectImporter.cancelImport();
  });
  device.pickers.pickDirectory = async () => ({ name: 'shop', items: [{ copyInto }, { copyInto }] });

  await projectImporter.importProject('folder');

  assert.equal(copyInto.mock.callCount(), 1);
  assert.deepEqual(projectImporter.store.getState(), { status: 'idle' });
  assert.deepEqual(listStorage(device, 'projects'), []);
});

test('closing the picker is not a failure', async (context) => {
  const { device, projectImporter } = await launchServices(context);
  device.pickers.pickFile = async () => undefined;

  await projectImporter.importProject('zip');

  assert.deepEqual(projectImporter.store.getState(), { status: 'idle' });
});
