import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Project } from '../../lib/projects/project';
import { useServices } from '../app/app-context';
import { Banner } from '../ui/Banner';
import { Bar } from '../ui/Bar';

interface RuntimeFallbackBannerProps {
  project: Project;
  style?: StyleProp<ViewStyle>;
}

/** Warns that the project's runtime was removed, while that is so. */
export function RuntimeFallbackBanner({ project, style }: RuntimeFallbackBannerProps): ReactElement | null {
  const { projects, prompts, toasts } = useServices();
  const { runtimeVersion, missingRuntimeVersion } = project;
  if (!missingRuntimeVersion) return null;

  const title = `PHP ${missingRuntimeVersion} was removed`;
  const message = `This project runs on the default, PHP ${runtimeVersion}, for now.`;
  const chooseVersion = async (): Promise<void> => {
    const answer = await prompts.askUser({
      title,
      message,
      choices: [
        { answer: 'download', label: `Get PHP ${missingRuntimeVersion} again`, variant: 'primary' },
        { answer: 'keep', label: `Keep PHP ${runtimeVersion}`, variant: 'secondary' },
      ],
    });
    if (answer === 'download') router.navigate('/settings/runtimes', { withAnchor: true });
    if (answer === 'keep') await projects.updateProject(project.id, { runtimeVersion });
  };
  return (
    <Bar style={style}>
      <Banner
        tone="warning"
        title={title}
        message={message}
        action={{ label: 'Choose a version', onPress: () => void chooseVersion().catch(toasts.showError) }}
      />
    </Bar>
  );
}
