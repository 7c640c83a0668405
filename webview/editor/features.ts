import type { FeatureCommand, FeatureMessage, FeatureName } from '../../src/protocol/editor-features';
import { createControlsFeature } from './controls/controls-feature';
import { createDebugFeature } from './debug/debug-feature';
import { createFindFeature } from './find/find-feature';
import { createGitFeature } from './git/git-feature';
import { createLanguageFeature } from './language/language-feature';
import type { FeatureContext, PageFeature } from './page-feature';
import { createProblemsFeature } from './problems/problems-feature';

type FeatureFactories = {
  [Name in FeatureName]: (context: FeatureContext<FeatureMessage<Name>>) => PageFeature<FeatureCommand<Name>>;
};

/** The module of each feature in `EditorFeatures`. Their extensions apply in this order. */
export const FEATURE_FACTORIES: FeatureFactories = {
  controls: createControlsFeature,
  debug: createDebugFeature,
  find: createFindFeature,
  git: createGitFeature,
  language: createLanguageFeature,
  problems: createProblemsFeature,
};
