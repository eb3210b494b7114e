/**
 * The address at which people reach the server, for the links that commands print.
 * @param {string | undefined} text From --url or PUBLIC_URL.
 */
export function publicOrigin(text) {
  if (!text) return undefined;
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new Error(`"${text}" is no address of a server. Write it as https://crew.example.com.`);
  }
  return new URL(text).origin;
}
