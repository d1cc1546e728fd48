import { ROUND_RANGE } from '../../../protocol/limits';
import {
  isBlock,
  type Block,
  type WorkoutItem,
} from '../../../protocol/workout';
import { compilePlan } from '../../timer/plan';
import { NUMBER, parseNumber } from './numbers';
import { LineError } from './problems';
import type { Token } from './tokens';

const NUMBER_PATTERN = new RegExp(NUMBER, 'i');

export function parseRepeatCount({ text }: Token): number {
  const [numberText = ''] =
    NUMBER_PATTERN.exec(text.replace(/twice/i, '2')) ?? [];
  const count = parseNumber(numberText);
  if (
    !Number.isInteger(count) ||
    count < ROUND_RANGE.min ||
    count > ROUND_RANGE.max
  ) {
    throw new LineError('countLimit', text);
  }
  return count;
}

/** A block may hold blocks, which hold only steps. */
export function canRepeat(items: readonly WorkoutItem[]): boolean {
  return !items.some(item => isBlock(item) && item.items.some(isBlock));
}

export function createBlock(count: Token, items: WorkoutItem[]): Block {
  if (!canRepeat(items)) {
    throw new LineError('nesting', count.text);
  }
  return { repeatCount: parseRepeatCount(count), items };
}

export function getTotalMs(items: readonly WorkoutItem[]): number {
  return compilePlan({ mode: 'interval', config: { workout: [...items] } })
    .totalMs;
}
