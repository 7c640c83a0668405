import { createStore } from 'zustand/vanilla';
import type { CommandHistory } from './command-history';
import type { Completion, CompletionCandidate } from './completion';
import { KEY_SEQUENCES, type NavigationKey, toControlCharacter, toKeystrokes } from './terminal-keys';
import type { TerminalTab } from './terminal-tab';

interface Dependencies {
  tab: TerminalTab;
  history: Pick<CommandHistory, 'lines'>;
  completeWord: (textBeforeCaret: string) => Promise<Completion>;
  /** Resolves to whether the line has started. */
  runLine: (line: string) => Promise<boolean>;
}

export interface InputLineState {
  text: string;
  caretIndex: number;
  /** Whether the text field has yet to move its caret to `caretIndex`. */
  isCaretPending: boolean;
  /** Whether Ctrl applies to the next letter. */
  isControlArmed: boolean;
  /** The choices that the last Tab left open. */
  candidates: CompletionCandidate[];
}

const MAX_CANDIDATE_COUNT = 100;

/** The line that the user types in one tab: a command at the prompt, or input for the running program. */
export class InputLine {
  readonly store = createStore<InputLineState>(() => ({
    text: '',
    caretIndex: 0,
    isCaretPending: false,
    isControlArmed: false,
    candidates: [],
  }));
  /** How many lines back the history is shown. At 0 the field holds `draft`. */
  private historyOffset = 0;
  private draft = '';

  constructor(private readonly dependencies: Dependencies) {
    // A half-typed password must not become visible, and text that was sent key by key must not be sent again.
    dependencies.tab.mode.subscribe((_mode, previousMode) => {
      if (!previousMode.isEchoEnabled || !previousMode.isLineBuffered) this.clearText();
    });
  }

  /** Takes the text of the field after the user has edited it. */
  changeText(text: string): void {
    const { text: previousText, caretIndex: previousCaretIndex, isControlArmed } = this.store.getState();
    const addedLength = text.length - previousText.length;
    if (isControlArmed && addedLength === 1) return this.pressControlKey(text.charAt(previousCaretIndex));

    if (this.sendsEachKey) this.dependencies.tab.sendInput(toKeystrokes(previousText, text));
    const caretIndex = Math.max(0, previousCaretIndex + addedLength);
    this.store.setState({ text, caretIndex, isCaretPending: false, isControlArmed: false, candidates: [] });
  }

  /** Takes the caret of the field after it has moved. */
  changeCaret(caretIndex: number): void {
    this.store.setState({ caretIndex, isCaretPending: false });
  }

  insertText(insertedText: string): void {
    if (this.sendsEachKey) this.dependencies.tab.sendInput(insertedText);
    const [before, after] = this.splitAtCaret();
    this.replaceText(before + insertedText, after);
  }

  chooseCandidate({ completedText }: CompletionCandidate): void {
    this.replaceText(completedText, this.splitAtCaret()[1]);
  }

  async submitLine(): Promise<void> {
    const { tab, runLine } = this.dependencies;
    const { text } = this.store.getState();
    if (tab.isRunning) {
      tab.sendInput(this.sendsEachKey ? '\n' : `${text}\n`);
      this.clearText();
    } else if (text.trim() === '' || (await runLine(text))) {
      this.clearText();
    }
  }

  async pressKey(key: NavigationKey): Promise<void> {
    if (this.sendsEachKey) return this.dependencies.tab.sendInput(KEY_SEQUENCES[key]);
    const [before, after] = this.splitAtCaret();
    switch (key) {
      case 'Tab':
        return this.completeText(before, after);
      case 'ArrowUp':
        return this.showHistory(this.historyOffset + 1);
      case 'ArrowDown':
        return this.showHistory(this.historyOffset - 1);
      case 'ArrowLeft':
        return this.moveCaret(before.length - ([...before].pop()?.length ?? 0));
      case 'ArrowRight':
        return this.moveCaret(before.length + ([...after].shift()?.length ?? 0));
    }
  }

  /** In an empty field Backspace changes no text, but the program may have text of its own to delete. */
  pressBackspace(): void {
    if (this.sendsEachKey && this.store.getState().text === '')
      this.dependencies.tab.sendInput(KEY_SEQUENCES.Backspace);
  }

  toggleControl(): void {
    this.store.setState(({ isControlArmed }) => ({ isControlArmed: !isControlArmed }));
  }

  pressControlKey(typedLetter: string): void {
    const { tab } = this.dependencies;
    const letter = typedLetter.toLowerCase();
    const [before, after] = this.splitAtCaret();
    this.store.setState({ isControlArmed: false });
    if (this.sendsEachKey && letter !== 'c') return tab.sendInput(toControlCharacter(letter));

    switch (letter) {
      case 'c':
        void tab.stopRun();
        return this.clearText();
      case 'd':
        if (!tab.isRunning) return;
        tab.sendInput(before + after);
        tab.endInput();
        return this.clearText();
      case 'l':
        return tab.buffer.clear();
      case 'a':
        return this.moveCaret(0);
      case 'e':
        return this.moveCaret(before.length + after.length);
      case 'u':
        return this.replaceText('', after);
      case 'w':
        return this.replaceText(before.replace(/\S*\s*$/, ''), after);
    }
  }

  private get sendsEachKey(): boolean {
    return !this.dependencies.tab.mode.getState().isLineBuffered;
  }

  private splitAtCaret(): [before: string, after: string] {
    const { text, caretIndex } = this.store.getState();
    return [text.slice(0, caretIndex), text.slice(caretIndex)];
  }

  /** Puts the caret between `before` and `after`. */
  private replaceText(before: string, after: string = ''): void {
    this.store.setState({
      text: before + after,
      caretIndex: before.length,
      isCaretPending: true,
      candidates: [],
    });
  }

  private moveCaret(caretIndex: number): void {
    this.store.setState({ caretIndex, isCaretPending: true, candidates: [] });
  }

  private clearText(): void {
    this.historyOffset = 0;
    this.replaceText('');
  }

  private showHistory(offset: number): void {
    const { tab, history } = this.dependencies;
    if (tab.isRunning || offset < 0 || offset > history.lines.length) return;
    if (this.historyOffset === 0) this.draft = this.store.getState().text;
    this.historyOffset = offset;
    this.replaceText(history.lines[history.lines.length - offset] ?? this.draft);
  }

  private async completeText(before: string, after: string): Promise<void> {
    const { completedText, candidates } = await this.dependencies.completeWord(before);
    if (this.store.getState().text !== before + after) return;
    this.replaceText(completedText, after);
    if (candidates.length > 1) this.store.setState({ candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) });
  }
}
