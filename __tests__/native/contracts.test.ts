/** @jest-environment node */
// Names that two languages must spell alike, which no compiler checks.
import { parse as parsePlist } from 'plist';
import { name as componentName } from '../../app.json';
import { codegenConfig } from '../../package.json';
import { TRIGGER_TASK_NAME } from '../../src/services/extensions/createExtensionService';
import { findCaptures, listAndroidFiles, listFiles, listIosFiles, readText } from './projectFiles';

const kotlinSource = listAndroidFiles(/\.kt$/).map(readText).join('\n');
const swiftSource = listIosFiles(/\.swift$/)
  .map(readText)
  .join('\n');

function listSpecMethods(moduleName: string) {
  return findCaptures(readText(`src/services/specs/${moduleName}.ts`), /^ {2}(\w+)\(/gm);
}

/** Lists the properties of a TypeScript interface or a Swift struct. */
function listProperties(source: string, typeName: string) {
  const declaration = new RegExp(`(?:interface|struct) ${typeName}\\b.*\\{([^}]+)\\}`, 'g');
  const [body] = findCaptures(source, declaration);
  if (body === undefined) {
    throw new Error(`source does not declare the type ${typeName}`);
  }
  return findCaptures(body, /^ {2}(?:let |var )?(\w+):/gm);
}

describe('Swift', () => {
  it.each([
    ['SavedAlert', 'SavedAlert'],
    ['ExtensionContext', 'ExtensionContext'],
    ['Fix', 'SharedFix'],
  ])('gives %s the properties of %s in TypeScript', (structName, interfaceName) => {
    const typeScriptSource = readText('src/services/extensions/ExtensionService.ts');

    expect(listProperties(swiftSource, structName)).toEqual(
      listProperties(typeScriptSource, interfaceName),
    );
  });

  it.each(['app.holdfast.sos.session', 'group.app.holdfast.sos'])(
    'shares the keychain attribute %s with the app',
    value => {
      expect(swiftSource).toContain(`"${value}"`);
      expect(readText('src/services/keychain/createNativeKeychainService.ts')).toContain(
        `'${value}'`,
      );
    },
  );

  it('renders the component that app.json names', () => {
    expect(findCaptures(swiftSource, /withModuleName: "(\w+)"/g)).toEqual([componentName]);
  });
});

describe('Objective-C++', () => {
  it('registers each module class in package.json', () => {
    const source = listIosFiles(/\.mm$/).map(readText).join('\n');

    expect(new Set(Object.values(codegenConfig.ios.modulesProvider))).toEqual(
      new Set(findCaptures(source, /@implementation (\w+)/g)),
    );
  });

  it.each(Object.entries(codegenConfig.ios.modulesProvider))(
    'implements the methods of %s in %s',
    (moduleName, className) => {
      const source = readText(`ios/Holdfast/Modules/${className}.mm`);

      expect(findCaptures(source, /@implementation (\w+)/g)).toEqual([className]);
      expect(findCaptures(source, /^- \((?:void|NSNumber \*)\)(\w+)/gm)).toEqual(
        expect.arrayContaining(listSpecMethods(moduleName)),
      );
    },
  );
});

describe('Info.plist', () => {
  it('has the usage text of each permission handler in the Podfile', () => {
    const [handlers = ''] = findCaptures(readText('ios/Podfile'), /%w\[\s*([^\]]+?)\s*\]/g);
    const requiredKeys = handlers
      .split(/\s+/)
      .flatMap(handler =>
        listFiles(`node_modules/react-native-permissions/ios/${handler}`, /\.mm$/),
      )
      .flatMap(file => findCaptures(readText(file), /"(NS\w+UsageDescription)"/g));

    const keys = Object.keys(parsePlist(readText('ios/Holdfast/Info.plist')));

    expect(requiredKeys).toContain('NSCameraUsageDescription');
    expect(keys).toEqual(expect.arrayContaining(requiredKeys));
  });
});

describe('Kotlin', () => {
  it.each(['NativePhotoFiles', 'NativeSosRequests', 'NativeTelephonyAndroid', 'NativeUptime'])(
    'implements the methods of %s',
    moduleName => {
      expect(findCaptures(kotlinSource, /override fun (\w+)/g)).toEqual(
        expect.arrayContaining(listSpecMethods(moduleName)),
      );
    },
  );

  it('starts the Headless JS task that the app registers', () => {
    expect(findCaptures(kotlinSource, /TASK_NAME = "(\w+)"/g)).toEqual([TRIGGER_TASK_NAME]);
  });

  it('renders the component that app.json names', () => {
    expect(findCaptures(kotlinSource, /getMainComponentName.*"(\w+)"/g)).toEqual([componentName]);
  });
});
