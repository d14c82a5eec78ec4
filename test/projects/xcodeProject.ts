import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './files';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, unknown>;
}

const objects = parse(readText('ios/Slowleaf.xcodeproj/project.pbxproj')).objects as Record<
  string,
  ProjectObject
>;

function objectWithId(id = ''): ProjectObject {
  const object = objects[id];
  if (!object) {
    throw new Error(`The Xcode project refers to "${id}" but does not define it`);
  }
  return object;
}

const idsOf = (isa: string) => Object.keys(objects).filter(id => objectWithId(id).isa === isa);

function pathOf(id = ''): string {
  const group = idsOf('PBXGroup').find(groupId => objectWithId(groupId).children?.includes(id));
  return posix.join(group ? pathOf(group) : 'ios', objectWithId(id).path ?? '');
}

/** The files that the project expects in the checkout: not build products, and not CocoaPods'. */
export function referencedFiles(): string[] {
  return idsOf('PBXFileReference')
    .filter(id => objectWithId(id).sourceTree === '<group>')
    .map(pathOf)
    .filter(path => !path.startsWith('ios/Pods/'));
}

export function filesInPhase(phase: 'Sources' | 'Resources'): string[] {
  return idsOf(`PBX${phase}BuildPhase`)
    .flatMap(id => objectWithId(id).files ?? [])
    .map(id => pathOf(objectWithId(id).fileRef));
}

/** The distinct values that a build setting has across the configurations. */
export function settingValues(name: string): unknown[] {
  const values = idsOf('XCBuildConfiguration').map(id => objectWithId(id).buildSettings?.[name]);
  return [...new Set(values.filter(value => value !== undefined))];
}
