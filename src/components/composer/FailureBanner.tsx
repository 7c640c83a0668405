import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ComposerFailure } from '../../lib/composer/composer-failure';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Banner } from '../ui/Banner';

export function FailureBanner({ failure }: { failure: ComposerFailure }): ReactElement {
  const { toasts } = useServices();
  const { composer, project } = useToolWorkspace();
  const retryAction = (assumedExtensionNames?: string[]): void =>
    void composer.retryAction(assumedExtensionNames).catch(toasts.showError);
  const retryButton = { label: 'Try again', onPress: (): void => retryAction() };

  if (failure.type === 'exception')
    return <Banner tone="error" title="Composer failed" message={failure.message} />;
  if (failure.type === 'offline') {
    return (
      <Banner
        tone="error"
        title="No network connection"
        message="This needs a download. composer.json and composer.lock are as they were."
        action={retryButton}
      />
    );
  }
  if (failure.type === 'blockedPlugin') {
    return (
      <Banner
        tone="warning"
        title={`${failure.pluginName} is not trusted`}
        message="Composer installs a plugin only when you trust it."
        action={retryButton}
      />
    );
  }

  const { extensionNames } = failure;
  if (!extensionNames.includes('intl')) {
    return (
      <Banner
        tone="warning"
        title={`Howdah’s PHP has no ${extensionNames.join(' or ')} extension`}
        message="You can still install the packages. Only code that calls a missing extension will fail."
        action={{ label: 'Install anyway', onPress: () => retryAction(extensionNames) }}
      />
    );
  }
  return project.isIntlEnabled ? (
    <Banner
      tone="info"
      title="The intl extension is now on"
      message="Composer can use it from the next run."
      action={retryButton}
    />
  ) : (
    <Banner
      tone="warning"
      title="This needs the intl extension"
      message="Turn on intl for this project, then try again."
      action={{ label: 'Open PHP settings', onPress: () => router.navigate('/tools/php') }}
    />
  );
}
