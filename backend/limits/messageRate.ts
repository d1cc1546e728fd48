import { TokenBucket } from 'limiter';
import type { ClientMessage } from '../../protocol/clientMessages';
import type { Member } from '../rooms/connection';

export const MESSAGE_BURST_SIZE = 200;
const MESSAGES_PER_SECOND = 100;

export function createMessageBucket(): TokenBucket {
  const bucket = new TokenBucket({
    bucketSize: MESSAGE_BURST_SIZE,
    tokensPerInterval: MESSAGES_PER_SECOND,
    interval: 'second',
  });
  bucket.content = MESSAGE_BURST_SIZE;
  return bucket;
}

/**
 * Returns false when the sender exceeds its rate. A host's replies are free,
 * so that neither a large room nor a hostile guest can push it over the limit.
 */
export function chargeMessage(
  bucket: TokenBucket,
  sender: Member | null,
  message: ClientMessage | null,
): boolean {
  const isReply = message?.type === 'pong' && message.to !== undefined;
  if (isReply && sender && sender.unansweredCount > 0) {
    sender.unansweredCount -= 1;
    return true;
  }
  return bucket.tryRemoveTokens(1);
}
