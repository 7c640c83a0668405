import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ProblemsSheet } from '../problems/ProblemsSheet';
import type { EditorPartProps } from './editor-part-props';
import { EditorMenu } from './EditorMenu';
import { EncodingSheet } from './EncodingSheet';
import { GoToLineDialog } from './GoToLineDialog';
import { OVERLAYS } from './slots/panels';

export function EditorOverlays({ workspace, filePanel }: EditorPartProps): ReactElement {
  const { panels } = workspace.editor;
  const overlayId = useStore(panels.store, (state) => state.overlayId);
  const props = { workspace, onClose: (): void => overlayId && panels.closeOverlay(overlayId) };
  return (
    <>
      {overlayId === 'menu' && <EditorMenu {...props} filePanel={filePanel} />}
      {overlayId === 'problems' && <ProblemsSheet {...props} />}
      {overlayId === 'goToLine' && <GoToLineDialog {...props} />}
      {overlayId === 'encoding' && <EncodingSheet {...props} />}
      {OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} workspace={workspace} />
      ))}
    </>
  );
}
