import {createRoot} from 'react-dom/client';

import {App} from '../../App';
import {preventMouseEmulationOnGestures} from './mouseEmulation';
import {createBrowserServices} from './services';

const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no #root element');
}
const root = createRoot(container);
const DATABASE_LOCK_NAME = 'rallybook-database';

/** Only one tab can own the browser database. The promise never settles, so the lock is held until the tab closes. */
function renderApp(): Promise<never> {
  root.render(
    <App
      services={createBrowserServices(
        new URLSearchParams(window.location.search),
      )}
    />,
  );
  return new Promise(() => {});
}

preventMouseEmulationOnGestures();
navigator.locks.request(DATABASE_LOCK_NAME, {ifAvailable: true}, lock => {
  if (lock !== null) {
    return renderApp();
  }
  root.render(
    <p className="tab-message">
      Rallybook is open in another tab. Close that tab to continue here.
    </p>,
  );
  return navigator.locks.request(DATABASE_LOCK_NAME, renderApp);
});
