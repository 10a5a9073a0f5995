import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { browserServices, storage } from './browserServices';
import { switches } from './browserSwitches';
import { DevPanel } from './DevPanel';
import './page.css';
import { storeBackup } from './storedData';

// Browser tests and benchmarks set their scenes through this.
Object.assign(window, { dev: { storeBackup, storage, switches } });

createRoot(document.getElementById('app')!).render(
  <App services={browserServices} />,
);
createRoot(document.getElementById('panel')!).render(<DevPanel />);
