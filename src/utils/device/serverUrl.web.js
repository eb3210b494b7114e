export const serverUrl = location.origin;
