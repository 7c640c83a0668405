import { isPhpPath } from '../../../src/protocol/language';

/** No project path starts with a slash. */
export const BUILT_IN_PATH_PREFIX = '/php/';

/** Hidden directories, npm's packages, and the compiled code of Laravel and Symfony. */
const EXCLUDED_PATH_PATTERN = /(^|\/)(\.[^/]+|node_modules|storage\/framework|bootstrap\/cache|var\/cache)\//;

export function isBuiltInPath(path: string): boolean {
  return path.startsWith(BUILT_IN_PATH_PREFIX);
}

/** Laravel publishes editable copies of packages' files into `views/vendor` and `lang/vendor`. */
export function isVendorPath(path: string): boolean {
  return /(^|(?<!views|lang)\/)vendor\//.test(path);
}

/** Whether `path` is code of the user, which a rename may change. */
export function isOwnPath(path: string): boolean {
  return !isBuiltInPath(path) && !isVendorPath(path);
}

export function isExcludedDirectory(path: string): boolean {
  return EXCLUDED_PATH_PATTERN.test(`${path}/`);
}

export function isTemplatePath(path: string): boolean {
  return /\.(blade\.php|twig|latte|tpl|mustache)$/i.test(path);
}

/** Command-line scripts have no extension. */
export function isParsedAsPhp(path: string): boolean {
  return isPhpPath(path) || /^(artisan|bin\/[\w-]+)$/.test(path);
}

/** Whether the file at `path` can declare or mention a symbol. */
export function isTrackedFile(path: string): boolean {
  if (EXCLUDED_PATH_PATTERN.test(path)) return false;
  const isConfiguration = /\.(ya?ml|neon|xml)(\.dist)?$|(^|\/)composer\.json$/i.test(path);
  return isParsedAsPhp(path) || (isOwnPath(path) && (isTemplatePath(path) || isConfiguration));
}
