import { useState, type ReactElement } from 'react';
import logoUrl from '../../assets/logo.svg';
import type { PreviewPhone } from '../preview/preview-phone';
import { DRIVER_LOGINS, TEST_PASSWORD } from '../test-logins';
import { PhoneControls } from './phone-controls.component';

interface RunningApp {
  phone: PreviewPhone;
  restartApp: () => void;
}

export function PhoneFrame(): ReactElement {
  const [app, setApp] = useState<RunningApp | null>(null);

  function handleLoad(appWindow: Window): void {
    const { phone } = appWindow;
    // These belong to the device, so they outlive a restart of the app.
    if (app) {
      phone.disk.isFull = app.phone.disk.isFull;
      phone.camera.access = app.phone.camera.access;
      phone.location.grantedOnRequest = app.phone.location.grantedOnRequest;
    }
    setApp({ phone, restartApp: () => appWindow.location.reload() });
  }

  return (
    <main className="preview-page">
      <iframe
        className="phone"
        title="Milepost app"
        src="/preview/"
        width={390}
        height={844}
        onLoad={event => handleLoad(event.currentTarget.contentWindow!)}
      />
      <aside className="stack">
        <header className="row">
          <img src={logoUrl} alt="" width={36} height={36} />
          <h1>Milepost preview</h1>
        </header>
        <a className="button primary" href="/controller/" target="_blank">
          Open the controller console
        </a>
        <section className="card stack">
          <h2>Test logins</h2>
          {Object.values(DRIVER_LOGINS).map(({ email, description }) => (
            <p key={email} className="login">
              <code>{email}</code>
              <small>{description}</small>
            </p>
          ))}
          <p className="login">
            <code>{TEST_PASSWORD}</code>
            <small>The password for each</small>
          </p>
        </section>
        {app ? (
          <PhoneControls {...app} />
        ) : (
          <p className="card">Starting the app…</p>
        )}
      </aside>
    </main>
  );
}
