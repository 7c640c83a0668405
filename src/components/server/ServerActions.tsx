import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProjectServer } from '../../lib/server/project-server';
import { Button } from '../ui/Button';
import { showPreviewScreen } from './open-preview';

/** The buttons of a running server. */
export function ServerActions({ projectServer }: { projectServer: ProjectServer }): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        label="Open preview"
        variant="primary"
        onPress={showPreviewScreen}
        style={styles.previewButton}
      />
      <Button
        label="Stop"
        accessibilityLabel="Stop server"
        icon="square"
        style={styles.stopButton}
        onPress={() => void projectServer.stopServer()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
  previewButton: { flexGrow: 8 },
  stopButton: { flexGrow: 1 },
});
