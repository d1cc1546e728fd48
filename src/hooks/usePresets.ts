import { generateHexId } from '../primitives/random';
import { presetActions, presetSelectors } from '../redux/slices/presetsSlice';
import type { Preset } from '../types/records';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

export type PresetContent = Omit<Preset, 'id' | 'lastUsedAt'>;

export interface Presets {
  /** Most recently used first. */
  presets: Preset[];
  /** Also marks it as just used. Without `id` it makes a new preset. */
  savePreset(content: PresetContent, id?: string): void;
  renamePreset(preset: Preset, name: string): void;
  deletePreset(id: string): void;
}

export function usePresets(): Presets {
  const dispatch = useAppDispatch();
  const { random, timeSource } = useServices();
  return {
    presets: useAppSelector(presetSelectors.selectAll),
    savePreset(
      { name, mode, config, guestsCanControl },
      id = generateHexId(random),
    ) {
      const lastUsedAt = timeSource.readWallMs();
      dispatch(
        presetActions.savePreset({
          id,
          name,
          mode,
          config,
          guestsCanControl,
          lastUsedAt,
        }),
      );
    },
    renamePreset: (preset, name) =>
      dispatch(presetActions.savePreset({ ...preset, name })),
    deletePreset: id => dispatch(presetActions.deletePreset(id)),
  };
}
