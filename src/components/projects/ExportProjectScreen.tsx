import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { DEFAULT_EXPORT_OPTIONS } from '../../lib/projects/export-project';
import type { Project } from '../../lib/projects/project';
import { formatCount } from '../../lib/text/format';
import type { ExportOptions } from '../../protocol/archive';
import { useServices, useWorkspace } from '../app/app-context';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/FormScreen';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { TransferCard } from './TransferCard';
import { useProjectExport } from './use-project-export';

const SWITCHES: { option: keyof ExportOptions; title: string; onDetail: string; offDetail: string }[] = [
  {
    option: 'includesVendor',
    title: 'vendor/',
    onDetail: 'Included: every installed package.',
    offDetail: 'Left out: packages that Composer can install again.',
  },
  {
    option: 'includesGit',
    title: '.git',
    onDetail: 'Included: the whole history and its branches.',
    offDetail: 'Left out: the history, and commits that are not pushed.',
  },
  {
    option: 'includesEnv',
    title: '.env',
    onDetail: 'Included: whoever gets the ZIP can read its passwords and keys.',
    offDetail: 'Left out: .env and files like .env.local, which hold secrets.',
  },
];

export function ExportProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { projects } = useStore(useServices().projects.store);
  const project = projects.find(({ id }) => id === projectId);
  return project ? <ExportForm project={project} /> : <Redirect href="/" />;
}

function ExportForm({ project }: { project: Project }): ReactElement {
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const { state, startExport } = useProjectExport(project, () => router.back());
  const workspace = useWorkspace();
  const unsavedFileCount = workspace?.project.id === project.id ? workspace.editor.getDirtyPaths().length : 0;
  const isExporting = state.status === 'exporting';

  return (
    <FormScreen
      title="Export as ZIP"
      onClose={() => router.back()}
      submitButton={{ label: 'Export', isBusy: isExporting, onPress: () => void startExport(options) }}
    >
      {isExporting ? (
        <TransferCard title={`Packing ${project.name}`} progress={state.progress} onCancel={state.cancel} />
      ) : (
        <Card>
          <ListRow
            title={project.name}
            detail="You choose where it goes"
            leading={<IconTile icon="archive" color="info" />}
          />
        </Card>
      )}
      {state.status === 'failed' && (
        <Banner tone="error" title="Nothing was exported" message={describeError(state.error)} />
      )}
      {unsavedFileCount > 0 && (
        <Banner
          tone="warning"
          title={`Unsaved changes in ${formatCount(unsavedFileCount, 'file')}`}
          message="The ZIP holds only what is saved. Save in the Editor first to include them."
        />
      )}
      <Section title="Include">
        <Card>
          {SWITCHES.map(({ option, title, onDetail, offDetail }) => (
            <SwitchRow
              key={option}
              title={title}
              detail={options[option] ? onDetail : offDetail}
              isOn={options[option]}
              isDisabled={isExporting}
              onChange={(isOn) => setOptions({ ...options, [option]: isOn })}
            />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}
