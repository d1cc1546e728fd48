import './global.css';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserServices } from '../src/services/web/browserServices';

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices()} />,
);
