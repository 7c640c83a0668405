export interface BreakpointMark {
  line: number;
  isEnabled: boolean;
  hasCondition: boolean;
}

/** Replaces the marks of the document at `path`. */
export interface DebugCommand {
  path: string;
  breakpoints: BreakpointMark[];
  pausedLine?: { line: number; isTopFrame: boolean };
}

/** The user has tapped a line number. */
export interface DebugMessage {
  path: string;
  line: number;
}
