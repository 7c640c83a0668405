import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { readRuntimeInfo } from '../../lib/runtimes/runtime-info';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { AsyncContent } from '../ui/AsyncContent';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';

export function RuntimeInfoScreen(): ReactElement {
  const { project, spawn } = useToolWorkspace();
  const loadInfo = useCallback(() => readRuntimeInfo(spawn), [spawn]);
  return (
    <>
      <DetailHeader title="PHP" subtitle={project.name} />
      <AsyncContent loadValue={loadInfo} errorTitle="PHP did not answer">
        {({ version, memoryLimit, extensions }) => (
          <ScrollBody>
            <Card>
              <ListRow
                title={`PHP ${version}`}
                detail={`Memory limit ${memoryLimit}`}
                leading={<IconTile icon="cpu" color="accentText" />}
              />
            </Card>
            <Section title={`Extensions · ${extensions.length}`}>
              <View style={styles.extensions}>
                {extensions.map((name) => (
                  <Tag key={name} label={name} />
                ))}
              </View>
            </Section>
          </ScrollBody>
        )}
      </AsyncContent>
    </>
  );
}

const styles = StyleSheet.create({ extensions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
