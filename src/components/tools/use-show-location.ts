import { router } from 'expo-router';
import { useToolWorkspace } from './use-tool-workspace';

interface FileLocation {
  /** Relative to the project root. */
  file: string;
  line: number;
  column?: number;
}

/** Returns a function that leaves the Tools tab for a location in the Editor. */
export function useShowLocation(): (location: FileLocation) => void {
  const { editor } = useToolWorkspace();
  return ({ file, line, column = 1 }) => {
    router.navigate('/editor');
    void editor.openFile(file, { line, column });
  };
}
