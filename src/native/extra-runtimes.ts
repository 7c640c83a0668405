/** Returns the asset number of a file of a runtime that EXPO_PUBLIC_EXTRA_RUNTIMES names. */
export function getExtraRuntimeAssetId(version: string, fileName: string): number {
  const getAssetId = require.context('../../generated', false, /^\.\/runtime-.+\.bin$/);
  return getAssetId<number>(`./runtime-${version}-${fileName}.bin`);
}
