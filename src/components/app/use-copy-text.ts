import { useServices } from './app-context';

/** Returns a function that puts `text` on the clipboard, and confirms it in a toast. */
export function useCopyText(confirmation = 'Copied'): (text: string) => void {
  const { device, toasts } = useServices();
  return (text) => void device.copyText(text).then(() => toasts.showSuccess(confirmation), toasts.showError);
}
