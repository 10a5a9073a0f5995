import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { browserServices } from './browserServices';
import { switches } from './browserSwitches';
import {
  damageFirstPage,
  eraseEverything,
  storeSampleHistory,
} from './storedData';

const FONT_SCALES = [1, 1.3, 1.6, 2];

function ThenReload({
  label,
  work,
}: {
  label: string;
  work(): Promise<void> | void;
}): ReactNode {
  return (
    <button
      type="button"
      onClick={() => void Promise.resolve(work()).then(() => location.reload())}
    >
      {label}
    </button>
  );
}

interface MenuProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

function Menu<Value extends string | number>({
  label,
  values,
  value,
  onChange,
}: MenuProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event =>
          onChange(values[event.target.selectedIndex] ?? value)
        }
      >
        {values.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DevPanel(): ReactNode {
  const state = useStore(switches);
  const [clockText, setClockText] = useState(() =>
    moment(browserServices.clock.now()).format(moment.HTML5_FMT.DATETIME_LOCAL),
  );
  return (
    <form onSubmit={event => event.preventDefault()}>
      <h2>Dev panel</h2>
      <ThenReload label="Load sample history" work={storeSampleHistory} />
      <ThenReload label="Erase everything" work={eraseEverything} />
      <ThenReload label="Damage storage" work={damageFirstPage} />
      <label>
        Clock
        <input
          type="datetime-local"
          value={clockText}
          onChange={event => setClockText(event.target.value)}
        />
      </label>
      <ThenReload
        label="Set the clock"
        work={() =>
          switches.setState({
            clockOffsetMs: Date.parse(clockText) - Date.now() || 0,
          })
        }
      />
      {state.clockOffsetMs !== 0 && (
        <ThenReload
          label="Use the real clock"
          work={() => switches.setState({ clockOffsetMs: 0 })}
        />
      )}
      <Menu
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
    </form>
  );
}
