// The web app reports to nobody.

export const CAN_REPORT_CRASHES = false;

export const watchForCrashes = () => {};

export const reportCrash = () => {};

export const isReportingCrashes = () => false;

export const setReportingCrashes = () => {};
