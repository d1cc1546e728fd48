import type { Cancel } from '../../types/time';

/** Listens in the capture phase, before react-native-web can stop an event's propagation. */
export function listenToEvents(
  target: EventTarget,
  types: string[],
  listener: (event: Event) => void,
): Cancel {
  const abortController = new AbortController();
  for (const type of types) {
    target.addEventListener(type, listener, {
      capture: true,
      signal: abortController.signal,
    });
  }
  return () => abortController.abort();
}
