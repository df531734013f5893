export const DEVICE_KIND = /Mobi|Android/.test(navigator.userAgent) ? "phone" : "computer";
