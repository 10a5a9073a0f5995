import moment from 'moment';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isDay, localDay, type Day } from '../../src/core/dates/day';
import { createSubscription, MONTHLY_PRODUCT } from '../fakeBilling';
import { AD_MODES, STORE_MODES, type Switches } from '../switches';
import { browserServices } from './browserServices';
import { switches } from './browserSwitches';
import { Dropdown } from './panelControls';

export function BillingControls(): ReactNode {
  const { subscription, storeMode, adMode } = useStore(switches);

  function setSubscription(nextSubscription: Switches['subscription']): void {
    switches.setState({ subscription: nextSubscription });
    // The app queries the store on resume, which react-native-web derives from this event.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  function setExpiryDay(day: Day): void {
    if (subscription && isDay(day))
      setSubscription({
        ...subscription,
        expiresAt: moment(day).toISOString(),
      });
  }

  return (
    <>
      <label>
        Subscribed
        <input
          type="checkbox"
          checked={subscription !== null}
          onChange={event =>
            setSubscription(
              event.target.checked
                ? createSubscription(MONTHLY_PRODUCT, browserServices.clock)
                : null,
            )
          }
        />
      </label>
      {subscription && (
        <label>
          Expires
          <input
            type="date"
            value={localDay(Date.parse(subscription.expiresAt))}
            onChange={event => setExpiryDay(event.target.value)}
          />
        </label>
      )}
      <Dropdown
        label="Store"
        values={STORE_MODES}
        value={storeMode}
        onChange={mode => switches.setState({ storeMode: mode })}
      />
      <Dropdown
        label="Ads"
        values={AD_MODES}
        value={adMode}
        onChange={mode => switches.setState({ adMode: mode })}
      />
    </>
  );
}
