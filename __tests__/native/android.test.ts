/** @jest-environment node */
import type { Element } from '@xmldom/xmldom';
import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  findXmlElements,
  listAndroidFiles,
  readText,
} from './projectFiles';
import { findSyntaxErrors, listDeclaredClasses } from './syntaxTrees';

const PACKAGE_NAME = 'app.holdfast.sos';
const MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
const SHORTCUTS_PATH = `${ANDROID_SOURCE_DIRECTORY}/res/xml/shortcuts.xml`;

const kotlinFiles = listAndroidFiles(/\.kt$/);
const xmlFiles = listAndroidFiles(/\.xml$/);
const components = ['application', 'activity', 'service', 'receiver'].flatMap(tagName =>
  findXmlElements(MANIFEST_PATH, tagName),
);

function getName(element: Element) {
  return element.getAttribute('android:name') ?? '';
}

function listQualifiedClasses() {
  return kotlinFiles.flatMap(file => {
    const [packageName] = findCaptures(readText(file), /^package (.+)$/gm);
    return listDeclaredClasses(file).map(className => `${packageName}.${className}`);
  });
}

/** Returns every resource as `type/name`. */
function listResources() {
  return listAndroidFiles(/\/res\//).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') {
      return `${type}/${path.parse(file).name}`;
    }
    return findXmlElements(file, '*').map(
      value => `${value.tagName.replace('string-array', 'array')}/${value.getAttribute('name')}`,
    );
  });
}

describe('Kotlin', () => {
  it.each(kotlinFiles)('%s has no syntax error', file => {
    expect(findSyntaxErrors(file)).toEqual([]);
  });

  it('refers only to resources that exist', () => {
    const source = kotlinFiles.map(readText).join('\n');
    const references = findCaptures(source, /(?<![.\w])R\.(\w+\.\w+)/g).map(reference =>
      reference.replace('.', '/'),
    );

    expect(references).toContain('layout/sos_widget');
    expect(listResources()).toEqual(expect.arrayContaining(references));
  });
});

describe('XML', () => {
  it.each(xmlFiles)('%s is well formed', file => {
    expect(() => findXmlElements(file, '*')).not.toThrow();
  });

  it('refers only to resources that exist', () => {
    const references = findCaptures(xmlFiles.map(readText).join('\n'), /[">]@(\w+\/\w+)/g);
    // AppCompat supplies the resources whose names start with abc_.
    const ownReferences = references.filter(reference => !reference.includes('/abc_'));

    expect(ownReferences).toContain('mipmap/ic_launcher');
    expect(listResources()).toEqual(expect.arrayContaining(ownReferences));
  });
});

describe('the manifest', () => {
  const ownComponentNames = components.map(getName).filter(name => name.startsWith('.'));

  it.each(ownComponentNames)('names the existing class %s', name => {
    expect(listQualifiedClasses()).toContain(PACKAGE_NAME + name);
  });

  it('names the service class of react-native-background-actions', () => {
    const [className = ''] = components.map(getName).filter(name => name.includes('bgactions'));
    const directory = 'node_modules/react-native-background-actions/android/src/main/java';

    const source = readText(`${directory}/${className.replaceAll('.', '/')}.java`);

    expect(source).toContain('extends HeadlessJsTaskService');
  });

  it('lets other apps start only MainActivity', () => {
    const unprotectedComponents = components.filter(
      component =>
        component.getAttribute('android:exported') === 'true' &&
        !component.hasAttribute('android:permission'),
    );

    expect(unprotectedComponents.map(getName)).toEqual(['.MainActivity']);
  });

  it('declares the permission of each foreground service type', () => {
    const requiredPermissions = components
      .flatMap(service => service.getAttribute('android:foregroundServiceType')?.split('|') ?? [])
      .filter(type => type !== 'shortService')
      .map(type => type.replace(/[A-Z]/g, '_$&').toUpperCase())
      .map(type => `android.permission.FOREGROUND_SERVICE_${type}`);

    const permissions = findXmlElements(MANIFEST_PATH, 'uses-permission').map(getName);

    expect(requiredPermissions).toContain('android.permission.FOREGROUND_SERVICE_LOCATION');
    expect(permissions).toEqual(expect.arrayContaining(requiredPermissions));
  });
});

describe('shortcuts', () => {
  const targetClasses = findXmlElements(SHORTCUTS_PATH, 'intent').map(intent =>
    intent.getAttribute('android:targetClass'),
  );

  it.each(targetClasses)('target the existing class %s', className => {
    expect(listQualifiedClasses()).toContain(className);
  });
});
