import { formatNumber } from '@pahiya/core/money';
import { kindOf, noteProblem } from '../offline/problems';

/** Words for a failed request or save. A namespace adds its own under `errors.<code>`. */
export const failureMessage = (t, failure) =>
  t([`errors.${kindOf(failure)}`, 'errors.unknown'], { minutes: Math.ceil((failure?.retryAfter ?? 60) / 60) });

/** The same, for whoever catches a failure: it also enters an unexpected one in the problem log, under `place`. */
export function reportFailure(t, failure, place) {
  noteProblem(failure, place);
  return failureMessage(t, failure);
}

/** Why the last sync failed, from the kind of its error. */
export const syncFailureMessage = (t, kind) => t([`garage:sync.lastTry.${kind}`, 'garage:sync.lastTry.serverFault']);

/** Words for a zod issue about one value. `show` writes a limit in the unit that the owner types in. */
export function issueMessage(t, issue, value, show = (limit) => formatNumber(limit, 2)) {
  if (issue.params?.problem) return t(`problems.${issue.params.problem}`);
  if (value == null || value.length === 0) return t('problems.required');
  const isNumber = typeof value === 'number';
  const limit = isNumber ? show : formatNumber;
  if (issue.code === 'too_big') {
    const kind = Array.isArray(value) ? 'tooMany' : 'tooLong';
    return t(`problems.${isNumber ? 'tooBig' : kind}`, { limit: limit(issue.maximum) });
  }
  if (issue.code === 'too_small') {
    const kind = issue.inclusive ? 'tooSmall' : 'notAbove';
    return t(`problems.${isNumber ? kind : 'tooShort'}`, { limit: limit(issue.minimum) });
  }
  return t(issue.expected === 'int' ? 'problems.wholeNumber' : 'problems.invalid');
}

/** "3 changes, 1 trip route and 2 photos" that have not reached the server, or an empty string. */
export const unsentWords = (t, { changes, uploads }) =>
  Object.entries({ changes: changes.length, ...uploads })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`garage:sync.unsent.${kind}`, { count }))
    .join(', ');
