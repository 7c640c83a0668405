import { router } from 'expo-router';
import { isTestFile } from '../../lib/quality/quality-tool';
import { findTestRunner } from '../../lib/quality/quality-tools';
import type { FileHandler } from '../editor/slots/file-handlers';

/** Makes the Editor's Run pass a test file to the project's test runner. */
export const runTestFile: FileHandler = ({ services, workspace: { quality }, path }) => {
  const testRunner = findTestRunner(quality.detector.store.getState().availableTools);
  if (!testRunner || !isTestFile(path)) return false;
  quality.runTool(testRunner, { testFile: path }).catch(services.toasts.showError);
  router.navigate(`/tools/quality/${testRunner.id}`, { withAnchor: true });
  return true;
};
