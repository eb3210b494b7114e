/** @type {import('../../app.js').Routes} */
export async function workRoutes() {}
