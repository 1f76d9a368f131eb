import { useState, type ReactElement } from 'react';
import type { PreviewPhone } from '../preview/preview-phone';

interface PhoneControlsProps {
  phone: PreviewPhone;
  restartApp: () => void;
}

export function PhoneControls({
  phone,
  restartApp,
}: PhoneControlsProps): ReactElement {
  const { camera, disk, location, network, push } = phone;
  return (
    <section className="card stack">
      <h2>Phone</h2>
      <Setting
        label="Signal"
        optionLabels={{
          online: 'Online',
          offline: 'Offline',
          stalled: 'Stalled',
        }}
        initialValue={network.getMode()}
        onChange={mode => network.setMode(mode)}
      />
      <Setting
        label="Location"
        optionLabels={{
          background: 'Always',
          foreground: 'In use',
          none: 'Denied',
        }}
        initialValue={location.grantedOnRequest}
        onChange={permission => {
          location.grantedOnRequest = permission;
          void location.changeStatus({ permission });
        }}
      />
      <Setting
        label="Camera"
        optionLabels={{
          granted: 'Allowed',
          denied: 'Denied',
          'no-camera': 'Missing',
        }}
        initialValue={camera.access.status}
        onChange={status => {
          camera.access =
            status === 'granted' ? { status, hasTorch: true } : { status };
        }}
      />
      <Setting
        label="Disk"
        optionLabels={{ free: 'Has space', full: 'Full' }}
        initialValue={disk.isFull ? 'full' : 'free'}
        onChange={state => {
          disk.isFull = state === 'full';
        }}
      />
      <div className="row">
        <button className="grow" onClick={restartApp}>
          Restart app
        </button>
        <button className="grow" onClick={() => push.fireLapseNotice()}>
          Fire a notice
        </button>
      </div>
    </section>
  );
}

interface SettingProps<TValue extends string> {
  label: string;
  optionLabels: Record<TValue, string>;
  initialValue: TValue;
  onChange: (value: TValue) => void;
}

function Setting<TValue extends string>({
  label,
  optionLabels,
  initialValue,
  onChange,
}: SettingProps<TValue>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  return (
    <div className="row setting" role="group" aria-label={label}>
      <span>{label}</span>
      {(Object.keys(optionLabels) as TValue[]).map(value => (
        <button
          key={value}
          className="grow"
          aria-pressed={value === selectedValue}
          onClick={() => {
            setSelectedValue(value);
            onChange(value);
          }}
        >
          {optionLabels[value]}
        </button>
      ))}
    </div>
  );
}
