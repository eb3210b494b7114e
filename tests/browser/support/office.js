import { openPage } from './pages.js';

export async function openOffice(t, { origin }, who = 'admin', options = {}) {
  const office = await openPage(t, `${origin}/office`, options);
  if (who) {
    await office.signIn(who);
    await office.sees('Upload a route sheet');
  }
  return {
    ...office,
    entry: (customer) => office.page.getByRole('listitem').filter({ hasText: customer }),
    upload: (content, name = 'routes.csv') =>
      office.page
        .getByLabel('Upload a route sheet')
        .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) }),
  };
}
