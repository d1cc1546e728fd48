import type { WorkoutItem } from '../../../protocol/workout';
import { applyInlineCounts } from './inlineCounts';
import { parseParts } from './parts';
import { LineError } from './problems';
import { findToken, isTimed, joinTokens, type Token } from './tokens';

const MAX_BRACKET_DEPTH = 4;

function findCloseIndex(tokens: readonly Token[], openIndex: number): number {
  let depth = 0;
  for (
    let index = openIndex;
    index < tokens.length && depth <= MAX_BRACKET_DEPTH;
    index += 1
  ) {
    depth +=
      Number(tokens[index]?.type === 'open') -
      Number(tokens[index]?.type === 'close');
    if (depth === 0) {
      return index;
    }
  }
  throw new LineError('brackets', joinTokens(tokens.slice(openIndex)));
}

/** `pair` includes its brackets. It becomes a group, a note in a name, or its contents. */
function resolvePair(pair: readonly Token[], isCounted: boolean): Token[] {
  const contents = resolveBrackets(pair.slice(1, -1));
  const whole = {
    text: joinTokens(pair),
    hasSpaceBefore: pair[0]?.hasSpaceBefore ?? false,
  };
  if (contents.some(isTimed) && (isCounted || findToken(contents, 'count'))) {
    return [
      {
        ...whole,
        type: 'group',
        items: applyInlineCounts(parseParts(contents)),
      },
    ];
  }
  return contents.length === 0 ||
    findToken(contents, 'duration', 'group', 'count', 'skip')
    ? contents.map((token, index) =>
        index === 0 ? { ...token, hasSpaceBefore: true } : token,
      )
    : [{ ...whole, type: 'word' }];
}

function resolveBrackets(tokens: readonly Token[]): Token[] {
  const resolved: Token[] = [];
  // The last count, time or separator, which tells whether a count owns the next pair.
  let precedingType: Token['type'] = 'separator';
  let closeIndex = -1;
  tokens.forEach((token, index) => {
    if (index <= closeIndex) {
      return;
    }
    if (token.type === 'close') {
      throw new LineError('brackets', joinTokens(tokens));
    }
    let replacements = [token];
    if (token.type === 'open') {
      closeIndex = findCloseIndex(tokens, index);
      const isCounted =
        precedingType === 'count' ||
        (precedingType === 'separator' &&
          tokens[closeIndex + 1]?.type === 'count');
      replacements = resolvePair(
        tokens.slice(index, closeIndex + 1),
        isCounted,
      );
    }
    for (const replacement of replacements) {
      resolved.push(replacement);
      if (
        isTimed(replacement) ||
        ['count', 'separator'].includes(replacement.type)
      ) {
        precedingType = replacement.type;
      }
    }
  });
  return resolved;
}

/** Parses the tokens of a line that holds at least one duration. */
export function parseItems(tokens: readonly Token[]): WorkoutItem[] {
  return applyInlineCounts(parseParts(resolveBrackets(tokens)));
}
