import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../../../components/SwitchRow';
import type { SetupValues } from '../setupValues';

type SwitchName =
  'noRest' | 'hasReadyPhase' | 'skipsLastRest' | 'guestsCanControl';

export function SetupSwitch({
  name,
  ...rowProps
}: Pick<SwitchRowProps, 'label' | 'hint'> & { name: SwitchName }): ReactNode {
  const { field } = useController<SetupValues, SwitchName>({ name });
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}
