import { useEffect, useState, type ComponentType } from 'react';

const loaders: (() => Promise<void>)[] = [];

/**
 * Keeps a component out of the first download. `React.lazy` would suspend, and so
 * delay the first render by up to 300 ms, even after the component was preloaded.
 */
export function deferComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let LoadedComponent: ComponentType<Props> | null = null;
  async function loadComponent(): Promise<void> {
    LoadedComponent ??= await importComponent();
  }
  loaders.push(loadComponent);

  return function DeferredComponent(props) {
    const [isLoaded, setIsLoaded] = useState(LoadedComponent !== null);
    const [loadError, setLoadError] = useState<unknown>(null);
    useEffect(() => {
      if (!isLoaded) {
        loadComponent().then(() => setIsLoaded(true), setLoadError);
      }
    }, [isLoaded]);

    if (loadError) {
      throw loadError;
    }
    return LoadedComponent && <LoadedComponent {...props} />;
  };
}

/** Loads every deferred component after the caller's first frame. One that fails tries again when it is rendered. */
export function usePreloading(): void {
  useEffect(() => {
    requestAnimationFrame(() =>
      Promise.allSettled(loaders.map(loadComponent => loadComponent())),
    );
  }, []);
}
