import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import type { IconName } from '../ui/Icon';
import { Screen } from '../ui/Screen';

interface NoProjectStateProps {
  title: string;
  icon: IconName;
  message: string;
}

export function NoProjectState({ title, icon, message }: NoProjectStateProps): ReactElement {
  return (
    <Screen>
      <Header title={title} />
      <EmptyState
        icon={icon}
        title="No project open"
        message={message}
        action={{ label: 'Choose a project', icon: 'folder', onPress: () => router.navigate('/') }}
      />
    </Screen>
  );
}
