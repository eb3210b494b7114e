import { app, copyOf } from './files.js';

function setServerUrl(address) {
  const copy = copyOf('package.json', 'app.json', 'scripts/set-server-url.js');
  const { status, stderr } = copy.run(process.execPath, ['scripts/set-server-url.js', address]);
  return { status, stderr, settings: JSON.parse(copy.read('app.json')) };
}

test.each([
  ['https://crew.example', 'https://crew.example'],
  [' HTTPS://Crew.example:8443/ ', 'https://crew.example:8443'],
])('the workflow builds "%s" in as %s', (address, serverUrl) => {
  expect(setServerUrl(address)).toEqual({ status: 0, stderr: '', settings: { ...app, serverUrl } });
});

test.each([
  '',
  'crew.example',
  'http://crew.example',
  'https://crew.example/office',
  'https://ana:pw@crew.example',
])('the workflow stops at "%s", and changes nothing', (address) => {
  expect(setServerUrl(address)).toEqual({
    status: 1,
    stderr: expect.stringContaining('such as https://crew.example.com'),
    settings: app,
  });
});
