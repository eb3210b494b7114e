/** Plays the system browser: picks a link on the provider's page, and gives where it is sent. */
export async function chooseAtProvider(url, label) {
  const cookies = new Map();
  let address = new URL(url);
  const { origin } = address;
  while (address.origin === origin) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(address, { redirect: 'manual', headers: { cookie } });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(...line.split(';')[0].split('=', 2));
    }
    const page = await response.text();
    const link = [...page.matchAll(/<a href="(.*?)">(.*?)</g)].find((a) => a[2] === label)?.[1];
    const next = response.headers.get('location') ?? link;
    if (!next) throw new Error(`The provider answered ${response.status}: ${page}`);
    address = new URL(next, address);
  }
  return address;
}
