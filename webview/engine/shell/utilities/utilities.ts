import type { UtilityName } from '../../../../src/protocol/shell';
import { runAwkProgram } from '../awk/awk';
import { printCommandPaths } from '../builtins/command-names';
import { type Command, printLines } from '../command';
import { editStreams } from '../sed/sed';
import { compareFiles } from './diff';
import { createDirectories, printRealPaths, removePaths } from './file-commands';
import { findFiles } from './find';
import { printSequence, repeatLine } from './generators';
import { searchFiles } from './grep';
import { printHead, printTail } from './head-tail';
import { runNewShell, runWithEnvironment, runWithTimeout, sleepForDuration } from './launchers';
import { removeRepeatedLines, reverseLines, selectColumns } from './line-filters';
import { listFiles } from './ls';
import { sortLines } from './sort';
import { concatenateFiles, countContent, duplicateInput } from './stream-commands';
import { configureTerminal } from './stty';
import { printEnvironment, printSystemName } from './system-information';
import { clearScreen } from './terminal-text';
import { translateBytes } from './tr';
import { copyFiles, createLinks, moveFiles } from './transfer-commands';
import { runWithInputArguments } from './xargs';

export const UTILITIES: Record<UtilityName, Command> = {
  awk: runAwkProgram,
  bash: runNewShell,
  cat: concatenateFiles,
  clear: clearScreen,
  cp: copyFiles,
  cut: selectColumns,
  diff: compareFiles,
  env: runWithEnvironment,
  find: findFiles,
  grep: searchFiles,
  head: printHead,
  ln: createLinks,
  ls: listFiles,
  mkdir: createDirectories,
  mv: moveFiles,
  // Tools size their worker pools by this, and their parallel modes need listening sockets, which PHP lacks here.
  nproc: ({ shell }) => printLines(shell, ['1']),
  printenv: printEnvironment,
  realpath: printRealPaths,
  rm: removePaths,
  sed: editStreams,
  seq: printSequence,
  sh: runNewShell,
  sleep: sleepForDuration,
  sort: sortLines,
  stty: configureTerminal,
  tac: reverseLines,
  tail: printTail,
  tee: duplicateInput,
  timeout: runWithTimeout,
  tr: translateBytes,
  uname: printSystemName,
  uniq: removeRepeatedLines,
  wc: countContent,
  which: printCommandPaths,
  whoami: (invocation) => printEnvironment({ ...invocation, args: ['USER'] }),
  xargs: runWithInputArguments,
  yes: repeatLine,
};
