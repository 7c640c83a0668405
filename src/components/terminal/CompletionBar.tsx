import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { InputLine } from '../../lib/terminal/input-line';
import { Key, KeyStrip } from './KeyStrip';

/** The names between which Tab could not decide. */
export function CompletionBar({ inputLine }: { inputLine: InputLine }): ReactElement | null {
  const candidates = useStore(inputLine.store, (state) => state.candidates);
  if (candidates.length === 0) return null;
  return (
    <KeyStrip accessibilityLabel="Completions">
      {candidates.map((candidate) => (
        <Key
          key={candidate.label}
          label={candidate.label}
          onPress={() => inputLine.chooseCandidate(candidate)}
        />
      ))}
    </KeyStrip>
  );
}
