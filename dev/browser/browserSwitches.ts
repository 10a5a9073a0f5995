import { createSwitches } from '../switches';

export const switches = createSwitches(localStorage);
