import { expect } from '@playwright/test';
import { MONO_CHARACTER_WIDTH } from '../../src/theme';
import type { AppDriver } from './app-driver';

/** At the default font size. */
const CHARACTER_WIDTH = 13 * MONO_CHARACTER_WIDTH;

export const SHOP_FILES = {
  'index.php': `<?php

require 'src/LineItem.php';

use App\\LineItem;

$item = new LineItem(3);
echo $item->getCost();
`,
  'src/LineItem.php': `<?php

namespace App;

final class LineItem
{
    public string $giftNote = '';

    /** @param int $quantity How many to buy. */
    public function __construct(private int $quantity) {}

    /**
     * Unit price times quantity, before tax.
     *
     * @throws \\OverflowException if the amount is out of range.
     */
    public function getCost(): int
    {
        return 900 * $this->getQuantity();
    }

    public function getQuantity(): int
    {
        return $this->quantity;
    }
}
`,
  'views/cart.php': '<?php\necho $row->getCost();\n',
};

/** Taps the last `name` in the code, and then the button that opens its sheet. */
export async function openSymbolSheet(app: AppDriver, name: string) {
  // The backdrop of a sheet that is still closing would take the tap.
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  const line = app.code.locator('.cm-line', { hasText: name }).last();
  const column = String(await line.textContent()).lastIndexOf(name) + 2;
  await line.tap({ position: { x: column * CHARACTER_WIDTH, y: 8 } });
  await app.editorFrame.getByRole('button', { name: `About ${name}` }).tap();
}

export async function previewRename(app: AppDriver, name: string, newName: string) {
  await openSymbolSheet(app, name);
  await app.tapButton('Rename');
  await app.getField('New name').fill(newName);
}

export async function typeAtEnd(app: AppDriver, text: string) {
  await app.code.tap({ position: { x: 8, y: 8 } });
  await app.code.press('ControlOrMeta+End');
  await app.page.keyboard.type(text);
}

export function getCompletion(app: AppDriver, name: RegExp) {
  return app.editorFrame
    .locator('.cm-tooltip:not(.cm-tooltip-autocomplete-disabled)')
    .getByRole('option', { name });
}

export async function expectCaret(app: AppDriver, path: string, line: number) {
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.code).toHaveAttribute('aria-label', path);
  await expect(app.getText(new RegExp(`^Ln ${line},`))).toBeVisible();
}
