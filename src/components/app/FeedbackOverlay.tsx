import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { LabeledCode } from '../ui/LabeledCode';
import { Toast } from '../ui/Toast';
import { useServices } from './app-context';

/** Shows the toast and the question that services have raised, above every screen. */
export function FeedbackOverlay(): ReactElement {
  const { toasts, prompts } = useServices();
  const { toast } = useStore(toasts.store);
  const { prompt } = useStore(prompts.store);
  return (
    <>
      {toast && <Toast toast={toast} onExpire={toasts.dismissToast} />}
      {prompt && (
        <Dialog
          title={prompt.title}
          message={prompt.message}
          buttons={prompt.choices.map(({ answer, label, variant }) => ({
            label,
            variant,
            onPress: () => prompt.submitAnswer(answer),
          }))}
          onCancel={() => prompt.submitAnswer(undefined)}
        >
          {prompt.details && (
            <Card isInset>
              {prompt.details.map((detail) => (
                <LabeledCode key={detail.label} {...detail} />
              ))}
            </Card>
          )}
        </Dialog>
      )}
    </>
  );
}
