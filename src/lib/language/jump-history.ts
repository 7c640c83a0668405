import { createStore } from 'zustand/vanilla';
import type { TextPosition } from '../../protocol/editor';
import { type SourceLocation, toTextPosition } from '../../protocol/language';
import { getPathAfterRename } from '../../protocol/paths';
import { type EditorService, selectActiveTab } from '../editor/editor-service';

interface CaretLocation {
  path: string;
  cursor: TextPosition;
}

/** In both lists, the last element is the nearest. */
interface JumpState {
  backLocations: CaretLocation[];
  forwardLocations: CaretLocation[];
}

const MAX_LOCATION_COUNT = 50;

/** Moves the caret between symbols, and back and forward along those moves. */
export class JumpHistory {
  readonly store = createStore<JumpState>(() => ({ backLocations: [], forwardLocations: [] }));

  constructor(private readonly editor: EditorService) {}

  jumpTo({ path, range }: SourceLocation): Promise<void> {
    this.store.setState(({ backLocations }) => ({
      backLocations: this.appendCaret(backLocations),
      forwardLocations: [],
    }));
    return this.showLocation({ path, cursor: toTextPosition(range.start) });
  }

  async goBack(): Promise<void> {
    const { backLocations, forwardLocations } = this.store.getState();
    const location = backLocations.at(-1);
    if (!location) return;
    this.store.setState({
      backLocations: backLocations.slice(0, -1),
      forwardLocations: this.appendCaret(forwardLocations),
    });
    await this.showLocation(location);
  }

  async goForward(): Promise<void> {
    const { backLocations, forwardLocations } = this.store.getState();
    const location = forwardLocations.at(-1);
    if (!location) return;
    this.store.setState({
      backLocations: this.appendCaret(backLocations),
      forwardLocations: forwardLocations.slice(0, -1),
    });
    await this.showLocation(location);
  }

  /** Keeps the locations valid when a file or directory is renamed. Returns a function that stops it. */
  watchRenames(): () => void {
    return this.editor.subscribeToBuffers({
      onRename: (previousPath, newPath) => {
        const moveLocation = ({ path, cursor }: CaretLocation): CaretLocation => ({
          path: getPathAfterRename(path, previousPath, newPath),
          cursor,
        });
        this.store.setState(({ backLocations, forwardLocations }) => ({
          backLocations: backLocations.map(moveLocation),
          forwardLocations: forwardLocations.map(moveLocation),
        }));
      },
    });
  }

  private appendCaret(locations: CaretLocation[]): CaretLocation[] {
    const tab = selectActiveTab(this.editor.store.getState());
    return tab
      ? [...locations, { path: tab.path, cursor: tab.cursor }].slice(-MAX_LOCATION_COUNT)
      : locations;
  }

  /** The user is reading, so the keyboard stays down. */
  private showLocation({ path, cursor }: CaretLocation): Promise<void> {
    return this.editor.openFile(path, cursor, { shouldFocus: false });
  }
}
