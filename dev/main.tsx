import '../web/global.css';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { browserSharing } from '../src/services/web/browserSharing';
import { Lab } from './Lab';
import { createLabDevices, type LabDevice } from './labDevices';

declare global {
  interface Window {
    labDevices?: LabDevice[];
  }
}

// Each device runs in a frame of this page, so that it has its own window size, dialogs and toasts.
const root = createRoot(document.getElementById('root')!);
const framedDevice = window.parent.labDevices?.find(
  ({ name }) => name === window.name,
);
if (framedDevice) {
  root.render(
    <App services={{ ...framedDevice.services, sharing: browserSharing }} />,
  );
} else {
  window.labDevices = createLabDevices();
  root.render(<Lab devices={window.labDevices} />);
}
