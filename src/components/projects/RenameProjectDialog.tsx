import { type ReactElement, useState } from 'react';
import { describeError } from '../../lib/errors/describe-error';
import type { Project } from '../../lib/projects/project';
import { useServices } from '../app/app-context';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

interface RenameProjectDialogProps {
  project: Project;
  onClose: () => void;
}

export function RenameProjectDialog({ project, onClose }: RenameProjectDialogProps): ReactElement {
  const { projects } = useServices();
  const [name, setName] = useState(project.name);
  const [errorMessage, setErrorMessage] = useState<string>();
  const submitName = (): void => {
    projects
      .renameProject(project.id, name)
      .then(onClose, (error: unknown) => setErrorMessage(describeError(error)));
  };
  return (
    <Dialog
      title="Rename project"
      buttons={[{ label: 'Save name', variant: 'primary', onPress: submitName }]}
      onCancel={onClose}
    >
      <Field
        label="Name"
        value={name}
        onChangeText={setName}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
