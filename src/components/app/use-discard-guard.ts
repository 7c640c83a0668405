import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useServices } from './app-context';

/** While `hasUnsavedInput`, asks before the screen closes, however the user closes it. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { prompts } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void prompts
      .askUser({
        title: 'Discard what you entered?',
        message: 'This form will close without saving it.',
        choices: [{ answer: 'discard', label: 'Discard', variant: 'destructive' }],
      })
      .then((answer) => answer && navigation.dispatch(data.action));
  });
}
