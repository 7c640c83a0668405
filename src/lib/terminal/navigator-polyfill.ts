// @xterm/headless 6.0.0 calls string methods on these two properties when it loads, and React Native defines neither.
// Its `module` field also names a missing file, which patches/@xterm+headless+6.0.0.patch corrects.
const { navigator: globalNavigator } = globalThis as {
  navigator?: { userAgent?: string; platform?: string };
};
if (globalNavigator) {
  globalNavigator.userAgent ??= '';
  globalNavigator.platform ??= '';
}

export {};
