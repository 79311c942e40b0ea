/** How many times a kill test kills. `npm run test:release` raises it. */
export const KILL_COUNT = Number(process.env.EMS_KILLS ?? 3);
