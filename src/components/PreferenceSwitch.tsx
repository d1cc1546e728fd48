import type { ReactNode } from 'react';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { useSettings } from '../hooks/useSettings';
import type { Settings } from '../types/records';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface PreferenceSwitchProps extends Pick<SwitchRowProps, 'label' | 'hint'> {
  name: BooleanSettingName;
}

export function PreferenceSwitch({
  name,
  ...rowProps
}: PreferenceSwitchProps): ReactNode {
  const [settings, updateSettings] = useSettings();
  return (
    <SwitchRow
      {...rowProps}
      value={settings[name]}
      onChange={value => updateSettings({ [name]: value })}
    />
  );
}
