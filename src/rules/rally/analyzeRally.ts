import type {RallyAnalysis, RallyContext} from 'types/analysis';
import type {MatchRules} from 'types/match';
import type {Rally} from 'types/rally';
import type {SetLog} from 'types/set';

import {classifyServe} from './classifyServe';
import {classifyTouches} from './classifyTouches';
import {getRallyContext, hasSameContext, type RallyStart} from './context';
import {resolveOutcome} from './resolveOutcome';

function createAnalysis(rally: Rally, context: RallyContext): RallyAnalysis {
  return {
    rally,
    context,
    touches: [classifyServe(rally, context)],
    cause: null,
  };
}

/** A loop for each step: an interpreter runs short loops faster than one loop over every step. */
function completeAnalyses(analyses: RallyAnalysis[]): void {
  analyses.forEach(classifyTouches);
  analyses.forEach(analysis => {
    analysis.cause = resolveOutcome(analysis);
  });
}

/** The one reading of a rally that screens, statistics and exports share. */
export function analyzeRally(
  rally: Rally,
  context: RallyContext,
): RallyAnalysis {
  const analysis = createAnalysis(rally, context);
  completeAnalyses([analysis]);
  return analysis;
}

export function analyzeRallyEntry(
  entry: RallyStart,
  set: SetLog,
  rules: MatchRules,
): RallyAnalysis {
  return analyzeRally(entry.event, getRallyContext(entry, set, rules));
}

/** `analyzeRallyEntry` for many rallies of one set. Consecutive rallies share a context until the court changes. */
export function analyzeRallyEntries(
  entries: readonly RallyStart[],
  set: SetLog,
  rules: MatchRules,
): RallyAnalysis[] {
  let latest: {entry: RallyStart; context: RallyContext} | undefined;
  const analyses = entries.map(entry => {
    if (latest === undefined || !hasSameContext(latest.entry, entry)) {
      latest = {entry, context: getRallyContext(entry, set, rules)};
    }
    return createAnalysis(entry.event, latest.context);
  });
  completeAnalyses(analyses);
  return analyses;
}
