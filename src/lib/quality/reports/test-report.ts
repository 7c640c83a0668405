import { XMLParser } from 'fast-xml-parser';
import { type LoggedFailure, parseLoggedFailures } from './teamcity-log';
import {
  type Comparison,
  type SourceLocation,
  type TestFailure,
  type ToolReport,
  toProjectFile,
} from './tool-report';

interface JunitFault {
  text: string;
  type?: string;
}

interface JunitCase {
  name: string;
  class?: string;
  /** Pest appends `::` and the name, and for a PHPUnit class writes a title in place of the path. */
  file?: string;
  line?: string;
  failure?: JunitFault[];
  error?: JunitFault[];
  skipped?: unknown[];
}

interface JunitSuite {
  testsuite?: JunitSuite[];
  testcase?: JunitCase[];
}

const FRAME_PATTERN = /^(?:at | ?(?=\/))(.+):(\d+)$/;
const DIFF_HEADER = '\n--- Expected\n+++ Actual\n';
/** PHPUnit logs no comparison of scalars, whose values it puts in the message. */
const SCALAR_COMPARISON_PATTERN =
  /^Failed asserting that (.+) (?:is identical to|matches expected|is(?= (?:true|false|null)\.$)) (.+)\.$/m;

/** The JUnit report has the verdicts. Only the TeamCity log has the whole expected and actual values. */
export function parseTestReports(
  [junitXml = '', teamcityLog = '']: string[],
  configFile: string,
): ToolReport {
  const testCases = parseTestCases(junitXml);
  const loggedFailures = parseLoggedFailures(teamcityLog);
  const failures = testCases.flatMap((testCase) => {
    const fault = findFault(testCase);
    return fault ? [createFailure(testCase, fault, loggedFailures, configFile)] : [];
  });
  const skippedCount = testCases.filter((testCase) => testCase.skipped && !findFault(testCase)).length;

  return {
    findings: failures.map(({ location, name, message }) => ({
      ...location,
      column: 1,
      severity: 'error',
      message: `${name}: ${message}`,
    })),
    tests: { passedCount: testCases.length - failures.length - skippedCount, skippedCount, failures },
  };
}

function parseTestCases(junitXml: string): JunitCase[] {
  if (!/<\/?testsuites\/?>\s*$/.test(junitXml)) throw new Error('The JUnit report is incomplete');
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    textNodeName: 'text',
    alwaysCreateTextNode: true,
    parseTagValue: false,
    htmlEntities: true,
    isArray: (_name, _path, _isLeaf, isAttribute): boolean => !isAttribute,
  });
  return (parser.parse(junitXml) as { testsuites: JunitSuite[] }).testsuites.flatMap(collectTestCases);
}

function collectTestCases({ testcase = [], testsuite = [] }: JunitSuite): JunitCase[] {
  return [...testcase, ...testsuite.flatMap(collectTestCases)];
}

/** PHPUnit 9 reports a risky test as an error, although it has passed. */
function findFault({ failure = [], error = [] }: JunitCase): JunitFault | undefined {
  return [...failure, ...error].find(({ type }) => !type?.endsWith('RiskyTestError'));
}

function createFailure(
  testCase: JunitCase,
  { text }: JunitFault,
  loggedFailures: LoggedFailure[],
  configFile: string,
): TestFailure {
  const { name, class: className = '' } = testCase;
  const frames = parseFrames(text);
  const fullMessage = extractMessage(text, name);
  const loggedComparison = takeLoggedFailure(loggedFailures, fullMessage, frames[0])?.comparison;
  const [message = ''] = loggedComparison ? fullMessage.split(DIFF_HEADER) : [fullMessage];

  const testFile = toProjectFile(/^.+?\.php(?=::|$)/.exec(testCase.file ?? '')?.[0] ?? configFile);
  const declaration = { file: testFile, line: Number(testCase.line ?? 1) };
  const location = frames.find(({ file }) => file === testFile) ?? frames.at(-1) ?? declaration;
  const origin = frames[0] === location ? undefined : frames[0];
  return {
    className,
    name,
    message,
    comparison: loggedComparison ?? parseScalars(message),
    location,
    origin,
  };
}

/** Returns the frames in the project's own code, innermost first. */
function parseFrames(text: string): SourceLocation[] {
  return text.split('\n').flatMap((textLine) => {
    const [, path, line] = FRAME_PATTERN.exec(textLine) ?? [];
    const file = toProjectFile(path ?? '');
    return path === undefined || /^(vendor)?\//.test(file) ? [] : [{ file, line: Number(line) }];
  });
}

/** The text of a fault is the name of the test, the message, and the trace. */
function extractMessage(text: string, testName: string): string {
  const nameIndex = text.indexOf(testName);
  return text
    .slice(nameIndex < 0 ? 0 : nameIndex + testName.length)
    .split('\n')
    .filter((line) => !FRAME_PATTERN.test(line))
    .join('\n')
    .trim();
}

/**
 * Removes and returns the first entry that matches. Pest names a test differently in the two reports, but the data
 * sets of a test have the same order in both.
 */
function takeLoggedFailure(
  loggedFailures: LoggedFailure[],
  message: string,
  frame: SourceLocation | undefined,
): LoggedFailure | undefined {
  const index = loggedFailures.findIndex(
    (logged) =>
      message.startsWith(logged.message) && logged.trace.includes(`${frame?.file}:${frame?.line}\n`),
  );
  return index < 0 ? undefined : loggedFailures.splice(index, 1)[0];
}

function parseScalars(message: string): Comparison | undefined {
  const [, actual, expected] = SCALAR_COMPARISON_PATTERN.exec(message) ?? [];
  return actual === undefined || expected === undefined ? undefined : { expected, actual };
}
