import { MAX_PRESET_NAME_LENGTH } from '../../../protocol/limits';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useRuntime } from '../../hooks/useRuntime';
import { presetActions } from '../../redux/slices/presetsSlice';
import type { Preset } from '../../types/records';
import { truncateText } from '../../input/textInput';
import { getDefaultPresetName } from '../../text/presetName';
import { generateHexId } from '../../primitives/random';
import { parseModeConfig } from './setupSchema';
import type { SetupValues } from './setupValues';

/** The result hosts the session that the form describes, and saves or touches its preset. */
export function useStartSession(
  openedPreset: Preset | undefined,
): (values: SetupValues) => void {
  const { controller, services, store } = useRuntime();
  const openSession = useOpenSession();

  return values => {
    const config = parseModeConfig(values);
    if (!config) {
      return;
    }
    const options = {
      mode: values.mode,
      config,
      guestsCanControl: values.guestsCanControl,
    };
    const title = values.title.trim() || null;
    const lastUsedAt = services.timeSource.readWallMs();

    if (values.saveAsPreset) {
      const name = title
        ? truncateText(title, MAX_PRESET_NAME_LENGTH)
        : getDefaultPresetName(options);
      store.dispatch(
        presetActions.savePreset({
          ...options,
          id: generateHexId(services.random),
          name,
          lastUsedAt,
        }),
      );
    } else if (openedPreset) {
      store.dispatch(presetActions.savePreset({ ...openedPreset, lastUsedAt }));
    }
    openSession(controller.hostSession({ ...options, title }));
  };
}
