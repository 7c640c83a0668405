import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../lib/projects/project';
import { CardSegment } from '../ui/CardSegment';
import { CONTENT_COLUMN_STYLE, LIST_COLUMN_STYLE } from '../ui/ScrollBody';
import { ProjectMenu } from './ProjectMenu';
import { ProjectRow } from './ProjectRow';
import { RenameProjectDialog } from './RenameProjectDialog';

interface ProjectListProps {
  projects: Project[];
  /** Both scroll with the rows. */
  header: ReactNode;
  footer: ReactNode;
}

export function ProjectList({ projects, header, footer }: ProjectListProps): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));
  // A row holds neither of these, because the list recycles it for another project.
  const [menuProject, setMenuProject] = useState<Project>();
  const [renamedProject, setRenamedProject] = useState<Project>();

  return (
    <>
      <FlashList
        data={projects}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={[CONTENT_COLUMN_STYLE, styles.header]}>{header}</View>}
        ListFooterComponent={<View style={CONTENT_COLUMN_STYLE}>{footer}</View>}
        renderItem={({ item: project, index }) => (
          <View style={LIST_COLUMN_STYLE}>
            <CardSegment isFirst={index === 0} isLast={index === projects.length - 1}>
              <ProjectRow project={project} nowMs={nowMs} onShowMenu={() => setMenuProject(project)} />
            </CardSegment>
          </View>
        )}
      />
      {menuProject && (
        <ProjectMenu
          project={menuProject}
          onRename={() => setRenamedProject(menuProject)}
          onClose={() => setMenuProject(undefined)}
        />
      )}
      {renamedProject && (
        <RenameProjectDialog project={renamedProject} onClose={() => setRenamedProject(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
