const URL_USER_INFORMATION = /(\w*):\/\/([^\s/]+)@/g;

/** Hides the user and password of each URL. A token often stands alone as the user, so only SSH keeps a bare name. */
export function redactCredentials(text: string): string {
  return text.replace(URL_USER_INFORMATION, (match, scheme: string, userInformation: string) =>
    scheme === 'ssh' && !userInformation.includes(':') ? match : `${scheme}://***@`,
  );
}
