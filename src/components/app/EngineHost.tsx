import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from './app-context';
import { PageHost } from './PageHost';

/** The system suspends a WebView that is hidden or detached, so the engine's is one point wide, outside every navigator. */
export function EngineHost(): ReactElement {
  return (
    <View aria-hidden style={styles.host}>
      <PageHost connection={useServices().engine.page} accessibilityLabel="PHP engine" />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
