import './shell.css';

import {useState} from 'react';
import {createRoot} from 'react-dom/client';

import {DeviceSwitches} from './DeviceSwitches';
import {TestLogins} from './TestLogins';

const APP_URL = `/app.html${window.location.search}`;
const PHONE_MAX_WIDTH = 500;

/** A phone-sized frame around the app, beside the test logins and switches. */
function Shell() {
  const [frame, setFrame] = useState<{window: Window | null}>();
  return (
    <>
      <iframe
        title="Squarely"
        src={APP_URL}
        onLoad={event => setFrame({window: event.currentTarget.contentWindow})}
      />
      <aside>
        <TestLogins />
        {frame?.window && <DeviceSwitches appWindow={frame.window} />}
      </aside>
    </>
  );
}

if (window.innerWidth <= PHONE_MAX_WIDTH) {
  window.location.replace(APP_URL);
} else {
  createRoot(document.getElementById('root')!).render(<Shell />);
}
