import type { AppWindow } from '../../types/services';
import { listenToEvents } from './domEvents';

export function createBrowserWindow(): AppWindow {
  const defaultTitle = document.title;
  // Any key press makes the focused element match :focus-visible, so this is recorded when focus moves.
  let focus = { element: document.activeElement, isFromKeyboard: false };
  listenToEvents(document, ['focusin'], () => {
    const element = document.activeElement;
    if (element && element !== focus.element) {
      focus = { element, isFromKeyboard: element.matches(':focus-visible') };
    }
  });

  return {
    setTitle(title) {
      document.title = title ?? defaultTitle;
    },
    enterFullScreen(onExit) {
      // Where the browser has no full screen or refuses it, the view still fills the window.
      if (document.fullscreenEnabled) {
        document.documentElement.requestFullscreen().catch(() => {});
      }
      const stopListening = listenToEvents(
        document,
        ['fullscreenchange'],
        () => {
          if (!document.fullscreenElement) {
            onExit();
          }
        },
      );
      return () => {
        stopListening();
        if (document.fullscreenElement) {
          void document.exitFullscreen();
        }
      };
    },
    onShortcut(key, listener) {
      return listenToEvents(document, ['keydown', 'keyup'], event => {
        const {
          key: pressedKey,
          ctrlKey,
          metaKey,
          altKey,
          repeat,
        } = event as KeyboardEvent;
        const activatesControl =
          key === ' ' && event.target === focus.element && focus.isFromKeyboard;
        const isBehindDialog =
          key !== 'escape' && document.querySelector('[aria-modal]') !== null;
        if (
          pressedKey.toLowerCase() !== key ||
          ctrlKey ||
          metaKey ||
          altKey ||
          activatesControl ||
          isBehindDialog
        ) {
          return;
        }
        event.preventDefault();
        event.stopPropagation();
        if (event.type === 'keydown' && !repeat) {
          listener(event.timeStamp);
        }
      });
    },
    onActivity: listener =>
      listenToEvents(
        document,
        ['pointermove', 'click', 'keydown', 'focusin'],
        event => {
          if (
            event.type !== 'pointermove' ||
            (event as PointerEvent).pointerType === 'mouse'
          ) {
            listener();
          }
        },
      ),
  };
}
