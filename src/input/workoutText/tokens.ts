import type { WorkoutItem } from '../../../protocol/workout';
import { TOKEN_RULES, type TokenType } from './tokenRules';

export interface Token {
  /** A group is a pair of brackets whose steps are already parsed into `items`. */
  type: TokenType | 'group';
  text: string;
  hasSpaceBefore: boolean;
  items?: WorkoutItem[];
}

function readToken(text: string, index: number): Token {
  const hasSpaceBefore = text[index - 1] === ' ';
  // In "Plank:30 min" the colon ends a label and does not begin the clock ":30".
  const isLabelColon =
    text[index] === ':' && /[a-wyz]/i.test(text[index - 1] ?? '');
  for (const { type, pattern } of isLabelColon ? [] : TOKEN_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) {
      return { type, text: match[0], hasSpaceBefore };
    }
  }
  return { type: 'punctuation', text: text.charAt(index), hasSpaceBefore };
}

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let index = 0;
  while (index < text.length) {
    const token = readToken(text, index);
    tokens.push(token);
    index += token.text.length;
    // The full stop in "5 min. easy" does not end a sentence.
    if (text[index] === '.' && /(?:min|sec|hr)s?$/i.test(token.text)) {
      index += 1;
    }
    if (text[index] === ' ') {
      index += 1;
    }
  }
  return tokens;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, hasSpaceBefore }) => (hasSpaceBefore ? ` ${text}` : text))
    .join('')
    .trim();
}

export function findToken(
  tokens: readonly Token[],
  ...types: Token['type'][]
): Token | undefined {
  return tokens.find(({ type }) => types.includes(type));
}

export function isTimed({ type }: Token): boolean {
  return type === 'duration' || type === 'group';
}

/** Every clause but the first begins with its separator. */
export function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    if (token.type === 'separator') {
      clauses.push([]);
    }
    clauses.at(-1)?.push(token);
  }
  return clauses;
}
