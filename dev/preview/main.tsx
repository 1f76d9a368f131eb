import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { registerBackgroundTracking } from '../../src/modules/tracking/background-tracking';
import { getPorts } from '../emulators/emulator-config';
import { createPreviewPhone } from './preview-phone';

window.phone = createPreviewPhone(getPorts(Number(window.location.port)));

registerBackgroundTracking(window.phone.services);
createRoot(document.getElementById('root')!).render(
  <App services={window.phone.services} />,
);
