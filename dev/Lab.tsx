import type { ReactNode } from 'react';
import type { LabDevice } from './labDevices';

function MillisecondsInput({
  label,
  onChange,
}: {
  label: string;
  onChange: (valueMs: number) => void;
}): ReactNode {
  return (
    <label>
      {label} (ms)
      <input
        type="number"
        defaultValue={0}
        onChange={event => onChange(event.target.valueAsNumber || 0)}
      />
    </label>
  );
}

export function Lab({ devices }: { devices: LabDevice[] }): ReactNode {
  return (
    <div className="lab">
      {devices.map(({ name, platform: { link, clock } }) => (
        <section key={name} aria-label={name}>
          <strong>{name}</strong>
          <MillisecondsInput
            label="One-way delay"
            onChange={baseMs => (link.profile.baseMs = baseMs)}
          />
          <MillisecondsInput
            label="Mean jitter"
            onChange={jitterMs => (link.profile.meanJitterMs = jitterMs)}
          />
          <MillisecondsInput
            label="Clock error"
            onChange={errorMs =>
              clock.stepWallClock(Date.now() + errorMs - clock.getExactWallMs())
            }
          />
          <label>
            Online
            <input
              type="checkbox"
              defaultChecked
              onChange={event =>
                event.target.checked ? (link.isOnline = true) : link.goOffline()
              }
            />
          </label>
          <iframe
            name={name}
            title={name}
            src={`${window.location.pathname}?frame`}
          />
        </section>
      ))}
    </div>
  );
}
