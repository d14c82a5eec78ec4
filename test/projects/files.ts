import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { DOMParser, onWarningStopParsing, type Document, type Element } from '@xmldom/xmldom';
import plist, { type PlistObject } from 'plist';

export const ROOT = resolve(__dirname, '../..');
export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RES = 'android/app/src/main/res';
export const INFO_PLIST = 'ios/Slowleaf/Info.plist';

const BUILD_OUTPUT = [
  'build',
  'Pods',
  'DerivedData',
  'xcuserdata',
  '.gradle',
  '.cxx',
  '.kotlin',
  '.idea',
];

export const exists = (path: string): boolean => existsSync(resolve(ROOT, path));
export const readBytes = (path: string): Buffer => readFileSync(resolve(ROOT, path));
export const readText = (path: string): string => readBytes(path).toString('utf8');
export const readJson = (path: string) => JSON.parse(readText(path));
export const readPlist = (path: string) => plist.parse(readText(path)) as PlistObject;

export const readXml = (path: string): Document =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(path), 'text/xml');

export const elements = (parent: Document | Element, tag: string): Element[] =>
  Array.from(parent.getElementsByTagName(tag));

/** Groovy, Kotlin or Swift without its comments, so that a disabled line does not pass a test. */
export const readCode = (path: string): string =>
  readText(path).replace(/\/\*[\s\S]*?\*\/|(^|\s)\/\/.*$/gm, '');

export function filesUnder(folder: string): string[] {
  return readdirSync(resolve(ROOT, folder), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT.includes(entry.name))
    .flatMap(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}
