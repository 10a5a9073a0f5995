import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { BillingControls } from './BillingControls';
import { browserServices } from './browserServices';
import { switches } from './browserSwitches';
import { Dropdown, ReloadButton } from './panelControls';
import {
  damageFirstPage,
  eraseEverything,
  storeSampleHistory,
} from './storedData';

const FONT_SCALES = [1, 1.3, 1.6, 2];

export function DevPanel(): ReactNode {
  const state = useStore(switches);
  const [clockText, setClockText] = useState(() =>
    moment(browserServices.clock.now()).format(moment.HTML5_FMT.DATETIME_LOCAL),
  );
  return (
    <form onSubmit={event => event.preventDefault()}>
      <h2>Dev panel</h2>
      <ReloadButton label="Load sample history" onClick={storeSampleHistory} />
      <ReloadButton label="Erase everything" onClick={eraseEverything} />
      <ReloadButton label="Damage storage" onClick={damageFirstPage} />
      <label>
        Clock
        <input
          type="datetime-local"
          value={clockText}
          onChange={event => setClockText(event.target.value)}
        />
      </label>
      <ReloadButton
        label="Set the clock"
        onClick={() =>
          switches.setState({
            clockOffsetMs: Date.parse(clockText) - Date.now() || 0,
          })
        }
      />
      {state.clockOffsetMs !== 0 && (
        <ReloadButton
          label="Use the real clock"
          onClick={() => switches.setState({ clockOffsetMs: 0 })}
        />
      )}
      <Dropdown
        label="Text size"
        values={FONT_SCALES}
        value={state.fontScale}
        onChange={fontScale => switches.setState({ fontScale })}
      />
      <label>
        Fill the disk
        <input
          type="checkbox"
          checked={state.storageFull}
          onChange={event =>
            switches.setState({ storageFull: event.target.checked })
          }
        />
      </label>
      <BillingControls />
    </form>
  );
}
