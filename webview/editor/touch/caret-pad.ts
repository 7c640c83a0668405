import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  selectCharLeft,
  selectCharRight,
  selectLineDown,
  selectLineUp,
} from '@codemirror/commands';
import type { Command, EditorView } from '@codemirror/view';
import { createButton, createIcon } from './key-button';

interface Axis {
  coordinate: 'clientX' | 'clientY';
  pixelsPerStep: number;
  moveCommands: [backward: Command, forward: Command];
  selectCommands: [backward: Command, forward: Command];
}

/** A vertical step is the longer one, so that a sideways drag stays on its line. */
const AXES: Axis[] = [
  {
    coordinate: 'clientX',
    pixelsPerStep: 8,
    moveCommands: [cursorCharLeft, cursorCharRight],
    selectCommands: [selectCharLeft, selectCharRight],
  },
  {
    coordinate: 'clientY',
    pixelsPerStep: 22,
    moveCommands: [cursorLineUp, cursorLineDown],
    selectCommands: [selectLineUp, selectLineDown],
  },
];

const ARROWS_ICON = 'M12 3v18M3 12h18M9 6l3-3 3 3M9 18l3 3 3-3M6 9l-3 3 3 3M18 9l3 3-3 3';

/** A drag that starts on this key moves the caret. After a tap on it, the next drag selects. */
export function createCaretPad(view: EditorView): HTMLElement {
  const pad = createButton(
    'Caret pad: drag to move, or tap and then drag to select',
    createIcon(ARROWS_ICON),
  );
  pad.classList.add('caret-pad');
  /** Where the pointer was at the last step. */
  let drag: { clientX: number; clientY: number; hasMoved: boolean } | undefined;
  let isSelecting = false;

  const setSelecting = (value: boolean): void => {
    isSelecting = value;
    pad.setAttribute('aria-pressed', String(value));
  };
  setSelecting(false);

  pad.addEventListener('pointerdown', ({ pointerId, clientX, clientY }) => {
    pad.setPointerCapture(pointerId);
    drag = { clientX, clientY, hasMoved: false };
  });
  pad.addEventListener('pointermove', (event) => {
    if (!drag) return;
    for (const { coordinate, pixelsPerStep, moveCommands, selectCommands } of AXES) {
      const stepCount = Math.trunc((event[coordinate] - drag[coordinate]) / pixelsPerStep);
      const [stepBackward, stepForward] = isSelecting ? selectCommands : moveCommands;
      for (let step = 0; step < Math.abs(stepCount); step++)
        (stepCount < 0 ? stepBackward : stepForward)(view);
      drag[coordinate] += stepCount * pixelsPerStep;
      drag.hasMoved ||= stepCount !== 0;
    }
  });
  pad.addEventListener('lostpointercapture', () => {
    setSelecting(!drag?.hasMoved && !isSelecting);
    drag = undefined;
  });
  return pad;
}
