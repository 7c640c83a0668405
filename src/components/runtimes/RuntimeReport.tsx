import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spawn } from '../../lib/engine/spawn';
import { readRuntimeInfo } from '../../lib/runtimes/runtime-info';
import { AsyncContent } from '../ui/AsyncContent';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';

/** What the project's PHP says about itself when this is mounted. */
export function RuntimeReport({ spawn }: { spawn: Spawn }): ReactElement {
  const loadInfo = useCallback(() => readRuntimeInfo(spawn), [spawn]);
  return (
    <AsyncContent loadValue={loadInfo} errorTitle="PHP did not answer">
      {({ version, memoryLimit, extensions, startupOutput }) => (
        <>
          {startupOutput !== '' && (
            <Banner tone="warning" title="Check the php.ini overrides" message={startupOutput} />
          )}
          <Section title="The next run uses">
            <Card>
              <ListRow
                title={`PHP ${version}`}
                detail={`Memory limit ${memoryLimit}`}
                leading={<IconTile icon="cpu" color="accentText" />}
              />
            </Card>
          </Section>
          <Section title={`Extensions · ${extensions.length}`}>
            <View style={styles.extensions}>
              {extensions.map((name) => (
                <Tag key={name} label={name} />
              ))}
            </View>
          </Section>
        </>
      )}
    </AsyncContent>
  );
}

const styles = StyleSheet.create({ extensions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
