/**
 * @param {NodeJS.ProcessEnv} _env
 * @returns {string[]}
 */
export const mapOrigins = (_env) => [];
