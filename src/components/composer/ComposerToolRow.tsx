import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ComposerProject } from '../../lib/composer/composer-project';
import { formatCount } from '../../lib/text/format';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Tag } from '../ui/Tag';

export function ComposerToolRow(): ReactElement {
  const { composer } = useToolWorkspace();
  const { project } = useStore(composer.manifest.store);
  const isBusy = useStore(composer.store, (state) => state.isBusy);
  return (
    <DetailLinkRow
      href="/tools/composer"
      icon="package"
      color="variable"
      title="Composer"
      detail={project && summarizeProject(project)}
      trailing={isBusy && <Tag label="Running" color="success" />}
    />
  );
}

function summarizeProject({ manifestStatus, packages, scripts }: ComposerProject): string {
  if (manifestStatus === 'missing') return 'No composer.json';
  if (manifestStatus === 'malformed') return 'composer.json is invalid';
  return `${formatCount(packages.length, 'package')} · ${formatCount(scripts.length, 'script')}`;
}
