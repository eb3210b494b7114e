import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const inProject = (...path) => join(__dirname, '../../..', ...path);
export const read = (...path) => fs.readFileSync(inProject(...path), 'utf8');

export const app = JSON.parse(read('app.json'));
export const packageJson = JSON.parse(read('package.json'));

/** Elements as `{ tag, attributes, children, text }`. Throws on XML that is not well-formed. */
export function readXml(...path) {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    parseTagValue: false,
  });
  const elementsOf = (nodes) =>
    nodes
      .filter((node) => !('#text' in node))
      .map(({ ':@': attributes = {}, ...node }) => {
        const [[tag, inner]] = Object.entries(node);
        return { tag, attributes, children: elementsOf(inner), text: inner[0]?.['#text'] };
      });
  return elementsOf(parser.parse(read(...path), true))[0];
}

export const findAll = (element, tag) =>
  element.children.flatMap((child) => [
    ...(child.tag === tag ? [child] : []),
    ...findAll(child, tag),
  ]);

function plistValue({ tag, children, text }) {
  if (tag === 'array') return children.map(plistValue);
  if (tag !== 'dict') return { true: true, false: false }[tag] ?? text;
  const entries = children.flatMap((child, n) =>
    child.tag === 'key' ? [[child.text, plistValue(children[n + 1])]] : [],
  );
  return Object.fromEntries(entries);
}

export const readPlist = (...path) => plistValue(readXml(...path).children[0]);

const copies = [];
afterEach(() => copies.splice(0).forEach((folder) => fs.rmSync(folder, { recursive: true })));

/** A scratch folder with these files of the project, for running its build scripts. */
export function copyOf(...paths) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'project-'));
  copies.push(folder);
  for (const path of paths) fs.cpSync(inProject(path), join(folder, path));
  return {
    path: (path) => join(folder, path),
    has: (path) => fs.existsSync(join(folder, path)),
    read: (path) => fs.readFileSync(join(folder, path), 'utf8'),
    write(path, text, options) {
      fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
      fs.writeFileSync(join(folder, path), text, options);
    },
    run: (command, args, env) =>
      spawnSync(command, args, { cwd: folder, encoding: 'utf8', env: { ...process.env, ...env } }),
  };
}
