export const feelSuccess = () => {};
export const feelError = () => {};
