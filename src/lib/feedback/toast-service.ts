import { createStore } from 'zustand/vanilla';
import { describeError } from '../errors/describe-error';

export interface Toast {
  tone: 'success' | 'error';
  message: string;
}

/** Holds the one toast on screen. A new toast replaces the previous one. */
export class ToastService {
  readonly store = createStore<{ toast?: Toast }>(() => ({}));

  showSuccess(message: string): void {
    this.store.setState({ toast: { tone: 'success', message } });
  }

  /** For `promise.catch`. */
  readonly showError = (error: unknown): void => {
    this.store.setState({ toast: { tone: 'error', message: describeError(error) } });
  };

  readonly dismissToast = (): void => {
    this.store.setState({ toast: undefined });
  };
}
