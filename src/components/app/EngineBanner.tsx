import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EngineUnavailableError } from '../../lib/engine/errors';
import { describeError } from '../../lib/errors/describe-error';
import { Banner } from '../ui/Banner';
import { Bar } from '../ui/Bar';
import { useServices } from './app-context';

/** Explains why PHP cannot run, when it cannot. */
export function EngineBanner(): ReactElement | null {
  const { engine } = useServices();
  const state = useStore(engine.store);
  if (state.status !== 'unavailable') return null;
  return (
    <Bar style={styles.container}>
      <Banner
        tone="warning"
        title="PHP is not running"
        message={describeError(new EngineUnavailableError(state.failure))}
        action={{ label: 'Try again', onPress: engine.page.restartPage }}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({ container: { padding: 8 } });
