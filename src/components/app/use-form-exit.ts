import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDiscardGuard } from './use-discard-guard';

/** Closes a form once it is submitted, and until then asks before its input is discarded. */
export function useFormExit(formState: { isDirty: boolean; isSubmitSuccessful: boolean }): void {
  const { isDirty, isSubmitSuccessful } = formState;
  useDiscardGuard(isDirty && !isSubmitSuccessful);
  // The screen closes in an effect, so that the guard has been lifted by then.
  useEffect(() => {
    if (isSubmitSuccessful) router.back();
  }, [isSubmitSuccessful]);
}
