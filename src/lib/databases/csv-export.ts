import type { Cell, QueryResult } from '../../protocol/databases';
import { encodeText } from '../encoding/base64';
import type { PromptService } from '../feedback/prompt-service';
import type { Device } from '../platform/platform';
import { createTransferDirectory } from '../projects/transfer-files';
import { createTextValue } from './dialects/dialect';

const FORMULA_START = /^[=+\-@\t\r]/;
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** RFC 4180. NULL is an empty field, and the empty string is `""`. */
export function formatCsv({ columnNames, rows }: Pick<QueryResult, 'columnNames' | 'rows'>): string {
  return [columnNames.map(createTextValue), ...rows]
    .map((row) => `${row.map(formatField).join(',')}\r\n`)
    .join('');
}

function formatField(cell: Cell): string {
  if (!cell) return '';
  if (cell.type === 'blob') return `0x${cell.text}`;
  // An apostrophe keeps a spreadsheet from evaluating the text.
  const text = FORMULA_START.test(cell.text) && !NUMBER.test(cell.text) ? `'${cell.text}` : cell.text;
  return text === '' || /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Opens the share sheet. Asks first when the file would hold only a part of the result. */
export async function exportCsv(
  result: QueryResult,
  device: Pick<Device, 'files' | 'createUuid' | 'shareFile'>,
  prompts: PromptService,
): Promise<void> {
  const hasShortenedValue = result.rows.some((row) => row.some((cell) => cell?.fullByteCount !== undefined));
  if (result.isTruncated || hasShortenedValue) {
    const answer = await prompts.askUser({
      title: 'Export a part of the result?',
      message:
        'The result was cut. The file will hold the rows and values only as far as they are shown here.',
      choices: [{ answer: 'export', label: 'Export this part', variant: 'primary' }],
    });
    if (!answer) return;
  }
  const outputPath = `${await createTransferDirectory(device)}/query-result.csv`;
  await device.files.writeFile(outputPath, encodeText(formatCsv(result)));
  await device.shareFile(outputPath);
}
