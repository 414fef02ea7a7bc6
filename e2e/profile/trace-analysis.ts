/** Finds the CPU time of the app's own code in each task of a Chromium trace. */
import type { SourceMap } from 'node:module';

export const TRACE_CATEGORIES = ['disabled-by-default-devtools.timeline', 'disabled-by-default-v8.cpu_profiler'];

/** The browser's map, and Metro's module loader, under which the bundle starts up. */
const EXCLUDED_SOURCE = /\/(maplibre-gl|pmtiles)\/|\/(polyfills|metro-require)\/require\.js$/;

interface ProfileNode {
  id: number;
  parent?: number;
  callFrame: { functionName: string; url?: string; lineNumber: number; columnNumber: number };
}

/** Times are in microseconds. `dur` is wall time and `tdur` is the thread's CPU time. */
export interface TraceEvent {
  name: string;
  id?: string;
  pid: number;
  tid: number;
  ts: number;
  dur?: number;
  tdur?: number;
  args: {
    data?: { startTime?: number; cpuProfile?: { nodes?: ProfileNode[]; samples?: number[] }; timeDeltas?: number[] };
  };
}

/** `browser` also covers Playwright's injected scripts. */
type StackOwner = 'app' | 'excluded' | 'browser';

interface Sample {
  timestampUs: number;
  isApp: boolean;
}

function classifyStack({ callFrame }: ProfileNode, callerOwner: StackOwner, sourceMap: SourceMap): StackOwner {
  if (callerOwner === 'excluded' || !callFrame.url?.endsWith('/preview.js')) return callerOwner;
  const entry = sourceMap.findEntry(callFrame.lineNumber, callFrame.columnNumber);
  return 'originalSource' in entry && EXCLUDED_SOURCE.test(entry.originalSource) ? 'excluded' : 'app';
}

function listSamples(events: TraceEvent[], profile: TraceEvent, sourceMap: SourceMap): Sample[] {
  const chunks = events.filter(
    ({ name, id, pid }) => name === 'ProfileChunk' && id === profile.id && pid === profile.pid,
  );
  const ownersByNodeId = new Map<number | undefined, StackOwner>();
  const samples: Sample[] = [];
  let timestampUs = profile.args.data?.startTime ?? profile.ts;
  let garbageCollectorNodeId: number | undefined;

  for (const { cpuProfile, timeDeltas = [] } of chunks.map(({ args }) => args.data ?? {})) {
    for (const node of cpuProfile?.nodes ?? []) {
      ownersByNodeId.set(node.id, classifyStack(node, ownersByNodeId.get(node.parent) ?? 'browser', sourceMap));
      if (node.callFrame.functionName === '(garbage collector)') garbageCollectorNodeId = node.id;
    }
    for (const [index, nodeId] of (cpuProfile?.samples ?? []).entries()) {
      timestampUs += timeDeltas[index] ?? 0;
      // A garbage collection has no stack, and is charged to the code that it interrupted.
      const isApp = nodeId === garbageCollectorNodeId ? samples.at(-1)?.isApp : ownersByNodeId.get(nodeId) === 'app';
      samples.push({ timestampUs, isApp: isApp ?? false });
    }
  }
  return samples;
}

/** For each task, its CPU time in milliseconds multiplied by the share of its stack samples that are the app's. */
export function listAppTaskDurationsMs(events: TraceEvent[], sourceMap: SourceMap): number[] {
  return events
    .filter(({ name }) => name === 'Profile')
    .flatMap((profile) => {
      const samples = listSamples(events, profile, sourceMap);
      if (!samples.some(({ isApp }) => isApp)) return [];
      return events
        .filter(({ name, pid, tid }) => name === 'RunTask' && pid === profile.pid && tid === profile.tid)
        .filter(({ tdur = 0 }) => tdur >= 1000)
        .map(({ ts, dur = 0, tdur = 0 }) => {
          const taskSamples = samples.filter(({ timestampUs }) => timestampUs >= ts && timestampUs <= ts + dur);
          const appShare = taskSamples.filter(({ isApp }) => isApp).length / Math.max(taskSamples.length, 1);
          return (tdur / 1000) * appShare;
        });
    });
}
