import type { PromptService, VisiblePrompt } from '../../src/lib/feedback/prompt-service';

/** Gives `answer` to every question until `stop`. A question that has no such choice is cancelled. */
export function answerPrompts(prompts: PromptService, answer: string | undefined) {
  const askedPrompts: VisiblePrompt[] = [];
  const stop = prompts.store.subscribe(({ prompt }) => {
    if (!prompt) return;
    askedPrompts.push(prompt);
    prompt.submitAnswer(answer);
  });
  return { askedPrompts, stop };
}
