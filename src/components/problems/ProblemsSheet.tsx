import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { Workspace } from '../../lib/workspace/workspace';
import { Sheet } from '../ui/Sheet';
import { ClearProblemsButton } from './ClearProblemsButton';
import { ProblemsView } from './ProblemsView';

export function ProblemsSheet({
  workspace,
  onClose,
}: {
  workspace: Workspace;
  onClose: () => void;
}): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <Sheet
      title="Problems"
      headerAction={<ClearProblemsButton problems={workspace.problems} />}
      onClose={onClose}
    >
      <ProblemsView
        workspace={workspace}
        onShowEditor={onClose}
        renderScrollComponent={renderScrollComponent}
      />
    </Sheet>
  );
}
