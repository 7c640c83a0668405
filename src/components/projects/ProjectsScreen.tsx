import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../lib/text/format';
import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import { useServices } from '../app/app-context';
import { ActiveSessions } from '../sessions/ActiveSessions';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { DemoCard } from './DemoCard';
import { ImportStatus } from './ImportStatus';
import { OpenDemoButton } from './OpenDemoButton';
import { ProjectList } from './ProjectList';
import { ProjectSearch } from './ProjectSearch';
import { ProjectSourceButtons } from './ProjectSourceButtons';

export function ProjectsScreen(): ReactElement {
  const { projects } = useStore(useServices().projects.store);
  const [isSearching, setIsSearching] = useState(false);

  if (projects.length === 0) {
    return (
      <Screen>
        <Header title="Projects" subtitle={`PHP ${BUNDLED_RUNTIME_VERSION} · works offline`} />
        <ScrollBody>
          <DemoCard />
          <Section title="Or start your own">
            <ProjectSourceButtons />
          </Section>
        </ScrollBody>
        <ImportStatus />
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        title="Projects"
        subtitle={formatCount(projects.length, 'project')}
        actions={
          <IconButton
            icon={isSearching ? 'x' : 'search'}
            accessibilityLabel={isSearching ? 'Close project search' : 'Search projects'}
            onPress={() => setIsSearching(!isSearching)}
          />
        }
      />
      {isSearching ? (
        <ProjectSearch projects={projects} />
      ) : (
        <ProjectList
          projects={projects}
          header={
            <>
              <ProjectSourceButtons hasPrimaryButton />
              <Section title="Recent" />
            </>
          }
          footer={
            <>
              <ActiveSessions />
              {!projects.some((project) => project.isDemo) && <OpenDemoButton variant="link" />}
            </>
          }
        />
      )}
      <ImportStatus />
    </Screen>
  );
}
