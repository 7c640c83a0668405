import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ProblemList } from '../../lib/problems/problem-list';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';

export function ClearProblemsButton({ problems }: { problems: ProblemList }): ReactElement | null {
  const { toasts } = useServices();
  const hasProblems = useStore(problems.store, (state) => state.problems.length > 0);
  if (!hasProblems) return null;
  return (
    <Button
      label="Clear"
      variant="link"
      style={styles.button}
      onPress={() => void problems.clearProblems().catch(toasts.showError)}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 8 } });
