/** @param {string} id */
export const propertyPath = (id) => `/office/properties/${encodeURIComponent(id)}`;
