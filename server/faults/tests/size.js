/** How hard a fault is tried: `quick` in `npm test`, `full` in `npm run faults`. */
export const sized = ({ quick, full }) => (process.env.FAULTS === "full" ? full : quick);
