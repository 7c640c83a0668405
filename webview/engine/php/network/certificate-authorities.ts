import { CA_BUNDLE_FILE_NAME } from '../../../../src/protocol/assets';
import { getParentPath } from '../../../../src/protocol/paths';
import { EXTENSION_DIRECTORY } from '../../runtimes/extensions';
import type { EmscriptenFs } from '../emscripten';

/** Where the binary's libcurl and OpenSSL look when no ini setting or option names a bundle. */
const DEFAULT_BUNDLE_PATHS = ['/etc/ssl/certs/ca-certificates.crt', '/root/install/ssl/cert.pem'];

/** Makes both libraries trust the file that SSL_CERT_FILE names, or else the app's copy of Mozilla's list. */
export function linkCertificateAuthorities(fs: EmscriptenFs, cwd: string, env: Record<string, string>): void {
  const { SSL_CERT_FILE: customPath = '' } = env;
  const isCustom = customPath !== '' && !DEFAULT_BUNDLE_PATHS.includes(customPath);
  const bundlePath = isCustom ? customPath : `${EXTENSION_DIRECTORY}/${CA_BUNDLE_FILE_NAME}`;
  for (const path of DEFAULT_BUNDLE_PATHS) {
    fs.mkdirTree(getParentPath(path));
    fs.symlink(bundlePath.startsWith('/') ? bundlePath : `${cwd}/${bundlePath}`, path);
  }
}
