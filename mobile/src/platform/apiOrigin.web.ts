export const apiOrigin = window.location.origin;
