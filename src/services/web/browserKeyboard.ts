import type { AppWindow } from '../../types/services';
import { listenToEvents } from './domEvents';

/** On a layout without Latin letters, a letter shortcut is the key in its usual position. */
function getShortcutKey({ key, code }: KeyboardEvent): string {
  return (
    /^[^\p{ASCII}]$/u.test(key) ? code.replace('Key', '') : key
  ).toLowerCase();
}

export function createBrowserKeyboard(): Pick<AppWindow, 'onShortcut'> {
  /** The element that the Tab key reached. Space presses it instead of running a shortcut. */
  let tabbedElement: EventTarget | null = null;
  let focusedElement: EventTarget | null = null;
  let isTabbing = false;
  listenToEvents(document, ['keydown', 'pointerdown'], event => {
    isTabbing = (event as KeyboardEvent).key === 'Tab';
  });
  listenToEvents(document, ['focusin'], ({ target }) => {
    if (target !== focusedElement) {
      tabbedElement = isTabbing ? target : null;
      focusedElement = target;
    }
  });
  // A button loses the focus while it is disabled, even for the moment of a tap guard.
  new MutationObserver(mutations => {
    for (const { target } of mutations) {
      if (
        target === focusedElement &&
        target instanceof HTMLElement &&
        document.activeElement === document.body
      ) {
        target.focus({ preventScroll: true });
      }
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['disabled'] });

  return {
    onShortcut: (key, listener) =>
      listenToEvents(document, ['keydown', 'keyup'], event => {
        const keyEvent = event as KeyboardEvent;
        const hasModifier =
          keyEvent.ctrlKey || keyEvent.metaKey || keyEvent.altKey;
        const activatesControl = key === ' ' && event.target === tabbedElement;
        const isBehindDialog =
          key !== 'escape' && document.querySelector('[aria-modal]') !== null;
        if (
          isBehindDialog ||
          hasModifier ||
          activatesControl ||
          getShortcutKey(keyEvent) !== key
        ) {
          return;
        }
        event.preventDefault();
        event.stopPropagation();
        if (event.type === 'keydown' && !keyEvent.repeat) {
          listener(event.timeStamp);
        }
      }),
  };
}
