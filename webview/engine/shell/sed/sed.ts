import { forEachOperand, type Invocation, requireOperands } from '../command';
import { USAGE_EXIT_CODE } from '../errors';
import { assertBufferSize } from '../io/input';
import { defaultToStdin, openOperand, readOperandText } from '../io/open-stream';
import { encodeText } from '../io/text-codec';
import { parseArguments } from '../options';
import { copyPath } from '../utilities/copy-path';
import { ScriptParser } from './script-parser';
import { type EditorStreams, StreamEditor } from './stream-editor';

const SYNTAX = 'n|quiet E|r|regexp-extended e|expression= f|file= i|in-place? s|separate u|unbuffered';

/** `sed`. */
export async function editStreams(invocation: Invocation): Promise<number> {
  const { shell, name, args } = invocation;
  const { options, operands } = parseArguments(args, SYNTAX);
  const scripts = options.get('e') ?? (options.has('f') ? [] : requireOperands(operands).splice(0, 1));
  for (const path of options.get('f') ?? []) scripts.push(await readOperandText(shell, path));
  const instructions = new ScriptParser(
    scripts.join('\n'),
    options.has('E') ? 'extended' : 'basic',
  ).parseScript();
  let quitExitCode: number | undefined;
  let hasFailed = false;

  async function* readTexts(paths: string[]): AsyncGenerator<string> {
    for (const path of paths) {
      try {
        yield* openOperand(shell, path).readWholeLines(shell.signal);
      } catch (error) {
        // A file that was read only in part must not be replaced.
        if (options.has('i')) throw error;
        await shell.reportFailure(name, error);
        hasFailed = true;
      }
    }
  }

  async function editFiles(paths: string[], writeText: EditorStreams['writeText']): Promise<void> {
    const readFile = (path: string): Promise<string> => readOperandText(shell, path);
    const editor = new StreamEditor(instructions, options.has('n'), {
      texts: readTexts(paths),
      writeText,
      readFile,
    });
    await editor.editLines();
    quitExitCode = editor.quitExitCode;
  }

  async function editInPlace(operand: string): Promise<void> {
    let editedText = '';
    await editFiles([operand], (text) => {
      editedText += text;
      assertBufferSize(editedText.length);
    });
    const path = shell.resolvePath(operand);
    const backupSuffix = options.get('i')?.at(-1);
    if (backupSuffix) copyPath(shell.files, path, path + backupSuffix, {});
    shell.files.writeFile(path, encodeText(editedText));
  }

  const printFiles = (paths: string[]): Promise<void> => editFiles(paths, (text) => shell.writeOutput(text));
  if (options.has('i') || options.has('s')) {
    const exitCode = await forEachOperand(invocation, requireOperands(operands), async (operand) => {
      if (quitExitCode === undefined) await (options.has('i') ? editInPlace(operand) : printFiles([operand]));
    });
    hasFailed ||= exitCode !== 0;
  } else {
    await printFiles(defaultToStdin(operands));
  }
  return hasFailed ? USAGE_EXIT_CODE : (quitExitCode ?? 0);
}
