import { createRequire } from 'node:module';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

const require = createRequire(import.meta.url);
const GRAMMARS = { '.java': 'java', '.kt': 'kotlin', '.swift': 'swift' };

export const isNativeSource = (file) => path.extname(file) in GRAMMARS;

function faultsIn(node) {
  if (node.isError || node.isMissing) return [`line ${node.startPosition.row + 1}: ${node.text}`];
  return node.hasError ? node.children.flatMap(faultsIn) : [];
}

/** Where the Kotlin or Swift in `source` does not parse. `file` only names the language. */
export async function syntaxFaults(file, source) {
  await Parser.init();
  const grammar = `tree-sitter-wasms/out/tree-sitter-${GRAMMARS[path.extname(file)]}.wasm`;
  const parser = new Parser().setLanguage(await Language.load(require.resolve(grammar)));
  return faultsIn(parser.parse(source).rootNode);
}
