import { createStore } from 'zustand/vanilla';
import { TaskQueue } from '../async/task-queue';

export interface PromptChoice<Answer> {
  answer: Answer;
  label: string;
  variant: 'primary' | 'secondary' | 'destructive';
}

export interface Prompt<Answer> {
  title: string;
  message: string;
  /** Texts that the user must read exactly, such as a fingerprint. */
  details?: { label: string; text: string }[];
  /** The dialog adds Cancel. */
  choices: PromptChoice<Answer>[];
}

export interface VisiblePrompt extends Prompt<string> {
  /** Undefined cancels. */
  submitAnswer: (answer: string | undefined) => void;
}

/** Lets a service ask the user a question. Questions appear one at a time. */
export class PromptService {
  readonly store = createStore<{ prompt?: VisiblePrompt }>(() => ({}));
  private readonly queue = new TaskQueue();

  /** Resolves to undefined when the user cancels. */
  askUser<Answer extends string>(prompt: Prompt<Answer>): Promise<Answer | undefined> {
    return this.queue.enqueue(
      () =>
        new Promise((resolve) => {
          const submitAnswer = (answer: string | undefined): void => {
            this.store.setState({ prompt: undefined });
            resolve(prompt.choices.find((choice) => choice.answer === answer)?.answer);
          };
          this.store.setState({ prompt: { ...prompt, submitAnswer } });
        }),
    );
  }
}
