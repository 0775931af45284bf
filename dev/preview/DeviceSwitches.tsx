import {useEffect, useState} from 'react';

import {
  devSwitches,
  LOCATION_MODES,
  type DevSwitches,
} from '../standIns/devSwitches';
import {SHARE_EVENT, type ShareRecord} from '../standIns/share';

export function DeviceSwitches({appWindow}: {appWindow: Window}) {
  const [lastShare, setLastShare] = useState<ShareRecord>();
  const initialSwitches = devSwitches.get();

  useEffect(() => {
    const readLastShare = () =>
      setLastShare(appWindow.standIns.shareRecords.at(-1));
    appWindow.addEventListener(SHARE_EVENT, readLastShare);
    return () => appWindow.removeEventListener(SHARE_EVENT, readLastShare);
  });

  function setSwitches(changes: Partial<DevSwitches>) {
    appWindow.standIns.devSwitches.set(changes);
  }

  return (
    <>
      <h2>Device</h2>
      <label>
        <input
          type="checkbox"
          defaultChecked={initialSwitches.isOffline}
          onChange={event => setSwitches({isOffline: event.target.checked})}
        />{' '}
        Offline
      </label>
      <label>
        Location{' '}
        <select
          defaultValue={initialSwitches.location}
          onChange={event =>
            setSwitches({location: LOCATION_MODES[event.target.selectedIndex]})
          }>
          {LOCATION_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
      {lastShare && (
        <>
          <h2>Last handed to another app</h2>
          <pre>
            {lastShare.type === 'text'
              ? lastShare.text
              : JSON.stringify(lastShare, null, 2)}
          </pre>
        </>
      )}
    </>
  );
}
