/** Finds the CPU time of the app's own code in each task of a Chromium trace. */
import type { SourceMap } from 'node:module';

/** Stack sampling is left out because it can double a task's time. */
export const TRACE_CATEGORIES = [
  'devtools.timeline',
  'disabled-by-default-devtools.timeline',
  'v8.execute',
  'disabled-by-default-v8.compile',
];

const MAP_SOURCE = /\/(maplibre-gl|pmtiles|dev\/adapters\/map)\//;
const SCRIPT_EVENT_NAMES = ['FunctionCall', 'RunMicrotasks', 'EvaluateScript'];
/** V8 compiles each function of the bundle at its first call, whereas a phone's bundle is already bytecode. */
const COMPILATION_EVENT_NAME = 'V8.CompileCode';

/** Times are in microseconds. `dur` is wall time and `tdur` is the thread's CPU time. */
export interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  ts: number;
  dur?: number;
  tdur?: number;
  args: { data?: { url?: string; lineNumber?: number; columnNumber?: number } };
}

function containsEvent(parent: TraceEvent, child: TraceEvent): boolean {
  const isSameThread = parent.pid === child.pid && parent.tid === child.tid;
  return isSameThread && parent !== child && child.ts >= parent.ts && child.ts < parent.ts + (parent.dur ?? 0);
}

/** False for the bundle's start-up, the browser's map and Playwright's scripts. */
function isAppCall({ name, args: { data } }: TraceEvent, sourceMap: SourceMap): boolean {
  if (name !== 'FunctionCall' || !data?.url?.endsWith('/preview.js')) return false;
  const entry = sourceMap.findEntry((data.lineNumber ?? 1) - 1, (data.columnNumber ?? 1) - 1);
  return 'originalSource' in entry && !MAP_SOURCE.test(entry.originalSource);
}

function sumCpuTimeMs(events: TraceEvent[]): number {
  return events.reduce((sumMs, { tdur = 0 }) => sumMs + tdur / 1000, 0);
}

/** `scripts` are those of one task, in order of start time. The result has no nested script. */
function selectAppScripts(scripts: TraceEvent[], sourceMap: SourceMap): TraceEvent[] {
  let followsAppCall = false;
  const appScripts: TraceEvent[] = [];
  for (const script of scripts) {
    if (appScripts.some((parent) => containsEvent(parent, script))) continue;
    // Promise jobs name no function, so they belong to the call that ran before them.
    if (script.name !== 'RunMicrotasks') followsAppCall = isAppCall(script, sourceMap);
    if (followsAppCall) appScripts.push(script);
  }
  return appScripts;
}

/** The CPU time of the app's own code in each task of at least 1 ms. */
export function listAppTaskDurationsMs(events: TraceEvent[], sourceMap: SourceMap): number[] {
  const scripts = events.filter(({ name }) => SCRIPT_EVENT_NAMES.includes(name)).sort((a, b) => a.ts - b.ts);
  const compilations = events.filter(({ name }) => name === COMPILATION_EVENT_NAME);
  return events
    .filter(({ name, tdur = 0 }) => name === 'RunTask' && tdur >= 1000)
    .map((task) => {
      const taskScripts = scripts.filter((script) => containsEvent(task, script));
      const appScripts = selectAppScripts(taskScripts, sourceMap);
      const appCompilations = compilations.filter((event) => appScripts.some((script) => containsEvent(script, event)));
      return sumCpuTimeMs(appScripts) - sumCpuTimeMs(appCompilations);
    });
}
