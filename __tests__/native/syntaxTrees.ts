import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

function findNodes(filePath: string, kind: string) {
  const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
  return parse(language, readText(filePath)).root().findAll({ rule: { kind } });
}

export function findSyntaxErrors(filePath: string) {
  return findNodes(filePath, 'ERROR').map(
    node => `line ${node.range().start.line + 1}: ${node.text()}`,
  );
}

export function listDeclaredClasses(filePath: string) {
  return findNodes(filePath, 'class_declaration').flatMap(declaration =>
    declaration
      .children()
      .filter(child => child.kind() === 'type_identifier')
      .map(identifier => identifier.text()),
  );
}
