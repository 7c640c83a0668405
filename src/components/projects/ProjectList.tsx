import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import type { Project } from '../../lib/projects/project';
import { Card } from '../ui/Card';
import { ProjectRow } from './ProjectRow';

export function ProjectList({ projects }: { projects: Project[] }): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));
  return (
    <Card>
      {projects.map((project) => (
        <ProjectRow key={project.id} project={project} nowMs={nowMs} />
      ))}
    </Card>
  );
}
