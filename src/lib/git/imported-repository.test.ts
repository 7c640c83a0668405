import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchServices } from '../../../test/support/services-fixture';
import { decodeText, encodeText } from '../encoding/base64';

test('the repository of an imported directory keeps the executable bits that it has committed', async (context) => {
  const { device, projectImporter } = await launchServices(context);
  const copyInto = async (directoryPath) => {
    await device.files.createDirectory(`${directoryPath}/.git`);
    await device.files.writeFile(`${directoryPath}/.git/config`, encodeText('[core]\n\tfilemode = true\n'));
  };
  device.pickers.pickDirectory = async () => ({ name: 'shop', items: [{ copyInto }] });

  const { rootPath } = await projectImporter.importProject('folder');

  const configText = decodeText(await device.files.readFile(`${rootPath}/project/.git/config`));
  assert.equal(configText, '[core]\n\tfilemode = false\n');
});
