import type { AppWindow } from '../../types/services';
import { createBrowserKeyboard } from './browserKeyboard';
import { listenToEvents } from './domEvents';
import { createTabRegistry } from './tabRegistry';

export function createBrowserWindow(): AppWindow {
  const defaultTitle = document.title;
  return {
    ...createBrowserKeyboard(),
    ...createTabRegistry(),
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
