import './global.css';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserServices } from '../src/services/web/browserServices';

// The router would take a path that begins with two slashes for another origin.
const { pathname, search } = window.location;
if (pathname.startsWith('//')) {
  window.history.replaceState(null, '', pathname.replace(/^\/+/, '/') + search);
}

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices()} />,
);
