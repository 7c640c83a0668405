import { abbreviateOid } from '../../../../src/protocol/git';
import { findRef, findRevision, resolveRevision } from '../history/revisions';
import type { Repository } from '../repository';
import { shortenRefName } from '../storage/ref-store';
import { getAllOperands, parseCount, type ParsedArguments } from './arguments';
import { defineCommand } from './command';

const LOCATION_OPTIONS = {
  gitDirectory: '--git-dir',
  topLevel: '--show-toplevel',
  prefix: '--show-prefix',
  isInsideWorkTree: '--is-inside-work-tree',
};
const REVISION_OPTIONS = {
  verify: '--verify',
  short: '--short --short=',
  shortName: '--abbrev-ref',
  fullName: '--symbolic-full-name',
};

export const revParseCommand = defineCommand(
  'rev-parse [--verify] [--short | --abbrev-ref] <revision>… | --git-dir | --show-toplevel | --show-prefix | --is-inside-work-tree',
  { ...LOCATION_OPTIONS, ...REVISION_OPTIONS },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const { rootDirectory, gitDirectory } = repository;
    const revisions = parsed.has('verify') ? getAllOperands(parsed, 1, 1) : getAllOperands(parsed);
    if (output.isQuiet && revisions.some((revision) => !findRevision(repository, revision))) return 1;

    const locations: [option: keyof typeof LOCATION_OPTIONS, answer: string][] = [
      ['gitDirectory', cwd === rootDirectory ? '.git' : gitDirectory],
      ['topLevel', rootDirectory],
      ['prefix', `${cwd}/`.slice(rootDirectory.length + 1)],
      ['isInsideWorkTree', String(!`${cwd}/`.startsWith(`${gitDirectory}/`))],
    ];
    return output.writeLines([
      ...locations.filter(([option]) => parsed.has(option)).map(([, answer]) => answer),
      ...revisions.map((revision) => formatRevision(repository, revision, parsed)),
    ]);
  },
);

function formatRevision(
  repository: Repository,
  revision: string,
  parsed: ParsedArguments<keyof typeof REVISION_OPTIONS>,
): string {
  const oid = resolveRevision(repository, revision);
  if (parsed.has('shortName') || parsed.has('fullName')) {
    const namedRef = findRef(repository, revision) ?? '';
    const ref = namedRef === 'HEAD' ? repository.refs.readHead().ref : namedRef;
    return parsed.has('shortName') ? shortenRefName(ref) : ref;
  }
  const digitCount = parsed.getValue('short');
  return digitCount === '' ? abbreviateOid(oid) : oid.slice(0, parseCount(digitCount));
}
