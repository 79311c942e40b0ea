import type { Clock, Random } from './platform';
import type { DeviceState } from './state';
import type { Store } from './store/store';
import type { SteadyTime } from './time/steady-time';

/** What every part of the device works with. */
export interface Base {
  clock: Clock;
  random: Random;
  state: DeviceState;
  store: Store;
  time: SteadyTime;
}
