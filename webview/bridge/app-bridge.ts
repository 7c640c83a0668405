declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

export function postToApp(message: object): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** react-native-webview dispatches the app's messages on `window` on iOS, and on `document` on Android. */
export function listenToApp<Command>(handleCommand: (command: Command) => void): void {
  for (const target of [window, document]) {
    target.addEventListener('message', (event) => {
      handleCommand(JSON.parse((event as MessageEvent<string>).data) as Command);
    });
  }
}
