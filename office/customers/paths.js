/** @param {string} id */
export const propertyPath = (id) => `/office/customers/${encodeURIComponent(id)}`;
