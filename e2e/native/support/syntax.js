import { createRequire } from 'node:module';
import path from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser } from 'web-tree-sitter';

// Optimising these large grammars takes far longer than our few files take to parse.
setFlagsFromString('--no-wasm-dynamic-tiering');
setFlagsFromString('--no-wasm-tier-up');

const require = createRequire(import.meta.url);
const GRAMMARS = { '.java': 'java', '.kt': 'kotlin', '.m': 'objc', '.swift': 'swift' };

export const isNativeSource = (file) => path.extname(file) in GRAMMARS;

function faultsIn(node) {
  if (node.isError || node.isMissing) return [`line ${node.startPosition.row + 1}: ${node.text}`];
  return node.hasError ? node.children.flatMap(faultsIn) : [];
}

/**
 * The lines that an iPhone build compiles, in their places, since the grammar cannot follow `#if`
 * through a declaration. Every other condition in our sources holds there. It lacks `@available`.
 */
function forIphone(source) {
  const holds = [];
  const lines = source.replace(/(?:\\\n.*?)+$/gm, (rest) => rest.replace(/.+/g, '')).split('\n');
  const compiled = lines.map((line) => {
    const [, word, condition] = /^\s*#(if|ifdef|ifndef|else|endif)\b\s*(.*)/.exec(line) ?? [];
    if (!word) return holds.includes(false) ? '' : line;
    if (word === 'endif') holds.pop();
    else if (word === 'else') holds.push(!holds.pop());
    else holds.push(word !== 'ifndef' && !condition.startsWith('TARGET_OS_OSX'));
    return '';
  });
  return compiled.join('\n').replace(/@available\(.*?\)/g, 'YES');
}

/** Where `source` does not parse. `file` only names the language. */
export async function syntaxFaults(file, source) {
  await Parser.init();
  const grammar = `tree-sitter-wasms/out/tree-sitter-${GRAMMARS[path.extname(file)]}.wasm`;
  const parser = new Parser().setLanguage(await Language.load(require.resolve(grammar)));
  return faultsIn(parser.parse(file.endsWith('.m') ? forIphone(source) : source).rootNode);
}
