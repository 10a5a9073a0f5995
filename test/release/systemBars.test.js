import { StyleSheet } from 'react-native';
import { createPhone, PLATFORMS } from '../device/fakes/phone';
import { launchApp, launchOnboardedApp, SAFE_AREA_INSETS } from './releaseApp';

/** From onboarding: each screen, and the controls that open it from the previous one. */
const SCREEN_TOUR = {
  Onboarding: [],
  Home: ['Skip'],
  ShiftEditor: ['Add shift'],
  HomeAfterEditor: ['Close'],
  Search: ['Search'],
  Calendar: ['Back', 'Calendar'],
  Insights: ['Insights'],
  Premium: ['See Premium'],
  Settings: ['Close', 'Settings'],
  Paychecks: ['Paychecks'],
  Backup: ['Back', 'Backup & Export'],
  Jobs: ['Back', 'Jobs'],
  JobEditor: ['Add job'],
};
const ALL_SCREENS = Object.keys(SCREEN_TOUR);

async function findScreens(app, predicate) {
  const screenNames = [];
  for (const [screenName, controlNames] of Object.entries(SCREEN_TOUR)) {
    await app.press(...controlNames);
    if (predicate(app)) screenNames.push(screenName);
  }
  return screenNames;
}

function hasLightStatusBar() {
  const { StatusBarManager } = require('react-native').NativeModules;
  const [barStyle] = StatusBarManager.setStyle.mock.lastCall;
  expect(barStyle).toMatch(/^(light|dark)-content$/);
  return barStyle === 'light-content';
}

function appliesInsets({ screen }) {
  const {
    isHiddenFromAccessibility,
  } = require('@testing-library/react-native/pure');
  const styles = screen
    .UNSAFE_getAllByType('View')
    .filter(view => !isHiddenFromAccessibility(view))
    .map(view => StyleSheet.flatten(view.props.style) ?? {});
  return (
    styles.some(style => style.height === SAFE_AREA_INSETS.top) &&
    styles.some(style => style.paddingBottom === SAFE_AREA_INSETS.bottom)
  );
}

function sumModalBottomPadding(element) {
  if (element.type === 'Modal') return 0;
  const style =
    element.type === 'View' ? StyleSheet.flatten(element.props.style) : null;
  return (style?.paddingBottom ?? 0) + sumModalBottomPadding(element.parent);
}

describe.each(PLATFORMS)('the system bars in the release on %s', os => {
  it('has a light status bar only over the dark hero in light mode', async () => {
    const app = await launchApp(createPhone(os));
    expect(await findScreens(app, hasLightStatusBar)).toEqual([
      'Onboarding',
      'Home',
      'HomeAfterEditor',
      'Premium',
    ]);
  });

  it('has a light status bar without a hero in dark mode', async () => {
    const app = await launchOnboardedApp(os, { colorScheme: 'dark' });
    await app.press('Settings');
    expect(hasLightStatusBar()).toBe(true);
  });

  it('applies the top and bottom insets on each screen', async () => {
    const app = await launchApp(createPhone(os));
    expect(await findScreens(app, appliesInsets)).toEqual(ALL_SCREENS);
  });

  it('applies the bottom inset in a dialog', async () => {
    const app = await launchOnboardedApp(os);
    await app.press('Job filter');
    expect(
      sumModalBottomPadding(app.getControl('Cancel')),
    ).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
  });
});
