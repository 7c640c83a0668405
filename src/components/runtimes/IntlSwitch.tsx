import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Project } from '../../lib/projects/project';
import { ICU_DATA_VERSION } from '../../protocol/runtimes';
import { useServices } from '../app/app-context';
import { SwitchRow } from '../ui/SwitchRow';
import { DownloadProgressRow } from './DownloadProgressRow';

export function IntlSwitch({ project }: { project: Project }): ReactElement {
  const { projects, runtimes, runtimeDownloader, toasts } = useServices();
  const hasIcuData = useStore(runtimes.store, () => runtimes.isInstalled(ICU_DATA_VERSION));
  const attempt = useStore(runtimeDownloader.store, ({ attempts }) => attempts[ICU_DATA_VERSION]);
  if (attempt?.status === 'active')
    return <DownloadProgressRow version={ICU_DATA_VERSION} download={attempt} />;

  const switchIntl = async (isIntlEnabled: boolean): Promise<void> => {
    if (isIntlEnabled && !(await runtimeDownloader.downloadRuntime(ICU_DATA_VERSION))) return;
    await projects.updateProject(project.id, { isIntlEnabled });
  };
  return (
    <SwitchRow
      title="intl extension"
      detail={hasIcuData ? 'Numbers, dates and sorting by locale.' : 'Downloads 12 MB of locale data.'}
      isOn={project.isIntlEnabled}
      onChange={(isOn) => void switchIntl(isOn).catch(toasts.showError)}
    />
  );
}
