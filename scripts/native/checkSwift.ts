import { readFileSync } from 'node:fs';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listSourceFiles, PROJECT_ROOT } from './project';

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty node. */
function findErrorNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findErrorNodes);
}

/** Finds syntax errors only: type checking requires Apple's SDK. */
export function checkSwift(): void {
  registerDynamicLanguage({ swift: swiftLanguage });
  const errors = listSourceFiles('*.swift').flatMap((filePath) => {
    const rootNode = parse('swift', readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8')).root();
    return findErrorNodes(rootNode).map((node) => `${filePath}:${node.range().start.line + 1}: syntax error`);
  });
  if (errors.length > 0) throw new Error(errors.join('\n'));
}
