/** How hard a fault is tried: `quick` in `npm test`, `full` in `npm run faults`. */
export const sized = ({ quick, full }) => (process.env.FAULTS === "full" ? full : quick);

/** For a fault that takes long at any size, which only `npm run faults` tries. */
export const IS_FULL = sized({ quick: false, full: true });
