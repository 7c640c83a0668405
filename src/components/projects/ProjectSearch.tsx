import fuzzysort from 'fuzzysort';
import { type ReactElement, useState } from 'react';
import type { Project } from '../../lib/projects/project';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { ProjectList } from './ProjectList';

export function ProjectSearch({ projects }: { projects: Project[] }): ReactElement {
  const [query, setQuery] = useState('');
  const matches =
    query.trim() === ''
      ? projects
      : fuzzysort.go(query, projects, { key: 'name', limit: projects.length }).map((result) => result.obj);
  return (
    <ProjectList
      projects={matches}
      header={
        <Field label="Project name" value={query} onChangeText={setQuery} autoFocus enterKeyHint="search" />
      }
      footer={
        matches.length === 0 && (
          <EmptyState
            icon="search"
            color="textSecondary"
            title="No project found"
            message="Try a shorter part of the name."
          />
        )
      }
    />
  );
}
