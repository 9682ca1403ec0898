import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const IOS_SOURCE_DIRECTORIES = [
  'ios/Holdfast',
  'ios/HoldfastMessages',
  'ios/HoldfastWidgets',
  'ios/Shared',
];

export function resolvePath(...segments: string[]) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns the files under `directory` that match `pattern`, relative to the repository's root. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(name => path.join(directory, name))
    .filter(filePath => pattern.test(filePath) && statSync(resolvePath(filePath)).isFile());
}

export function listAndroidFiles(pattern: RegExp) {
  return listFiles(ANDROID_SOURCE_DIRECTORY, pattern);
}

export function listIosFiles(pattern: RegExp) {
  return IOS_SOURCE_DIRECTORIES.flatMap(directory => listFiles(directory, pattern));
}

/** Returns the first capture group of each match of `pattern`, without duplicates. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? []))];
}

/** Throws if the file is not well-formed XML. */
export function findXmlElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)];
}
