import { parse } from 'acorn';
import {
  ANYTHING,
  callMethod,
  combine,
  decode,
  DECODERS,
  Name,
  textOf,
  truthOf,
  UNKNOWN,
} from './values.js';

const WORTH_READING =
  /location|\.write|\.submit|\.click\(|open\(|atob|eval|unescape|fromCharCode|\\x/;
const ALWAYS_READ = 4000;
// Past these, the rest of the page's script is left unread.
const MOST_SOURCE = 120_000;
const MOST_STEPS = 30_000;
const CHARACTERS_A_STEP = 64;
const DEEPEST = 200;
// A countdown's second round is enough: its counter is unknown by then, so every branch is read.
const ROUNDS = 2;

const GOES_TO = /^(?:location(?:\.href|\.replace|\.assign)?|navigation\.navigate)$/;
const FINDS_ELEMENT = /^(?:getElement|querySelector|createElement|\$$|jQuery$)/;
const ON_LOAD = /^(?:on)?(?:load|DOMContentLoaded|pageshow|readystatechange)$/;
const RUNS_SOON = /(?:^|\.)(?:setTimeout|setInterval|requestAnimationFrame|ready|\$|jQuery)$/;
const LISTENS = /(?:^|\.)(?:addEventListener|attachEvent|on|one|bind)$/;
const WAITS_FOR_PERSON = /\.(?:click|submit|change|blur|focus|hover|key\w+|mouse\w+)$/;
const LONGEST_PROMPT_DELAY_MS = 15_000;

const isFunction = (value) => /Function/.test(value?.type);

function whatBrowsersKnow({ href, scheme, host, path, query }) {
  const parts = {
    href,
    protocol: `${scheme}:`,
    host,
    hostname: host,
    pathname: path,
    search: query,
  };
  const known = Object.entries({ ...parts, origin: `${scheme}://${host}` });
  return new Map(known.map(([part, value]) => [`location.${part}`, value]));
}

/**
 * What a page's inline scripts would do without being asked, worked out from their text:
 * - `jumps`: `{ target, isCertain }`. A target has UNKNOWN where a part could not be worked out.
 * - `submits`: whether a form certainly sends itself, and `clicks`: whether an element is pressed.
 * - `written`: the markup that they write into the page.
 */
export function readScripts(sources, address) {
  const found = { jumps: [], submits: false, clicks: false, written: '' };
  const whole = sources.join();
  if (whole.length > ALWAYS_READ && !WORTH_READING.test(whole)) return found;
  const variables = whatBrowsersKnow(address);
  let [sourceLeft, stepsLeft, depth] = [MOST_SOURCE, MOST_STEPS, 0];
  // False under a condition that could not be worked out.
  let isCertain = true;
  // Set by a `return`: `{ value, isCertain }`.
  let exit = null;
  const entered = [];
  // Variables that were set under such a condition, and so may hold something else.
  const doubtful = new Set();

  function maybe(read) {
    const wasCertain = isCertain;
    isCertain = false;
    read();
    isCertain = wasCertain && exit === null;
    return ANYTHING;
  }

  function readSource(source) {
    if ((sourceLeft -= source.length) < 0) return;
    let program;
    try {
      program = parse(source, { ecmaVersion: 'latest', allowReturnOutsideFunction: true });
    } catch {
      return;
    }
    enter({ params: [], body: program }, []);
  }

  function enter({ params, body }, values) {
    if (entered.filter((each) => each === body).length >= ROUNDS) return ANYTHING;
    entered.push(body);
    const outer = { isCertain, exit };
    exit = null;
    params.forEach(({ name }, at) => variables.set(name, values[at] ?? ANYTHING));
    const value = read(body);
    const result = Array.isArray(body.body) ? (exit?.isCertain ? exit.value : ANYTHING) : value;
    ({ isCertain, exit } = outer);
    entered.pop();
    return result;
  }

  function readStatements({ body }) {
    for (const each of body) if (isFunction(each)) variables.set(each.id.name, each);
    for (const each of body) if (!exit?.isCertain) read(each);
  }

  function lookUp(name) {
    if (doubtful.has(name.path)) isCertain = false;
    return variables.get(name.path) ?? name;
  }

  const jump = (value) => found.jumps.push({ target: textOf(value), isCertain });
  const keyOf = ({ computed, property }) => (computed ? textOf(read(property)) : property.name);
  const within = (owner, key) => new Name(`${owner instanceof Name ? owner.path : '?'}.${key}`);

  function assign({ operator, left }, value) {
    const name = left.object ? within(read(left.object), keyOf(left)) : new Name(left.name ?? '?');
    if (!isCertain) doubtful.add(name.path);
    if (GOES_TO.test(name.path)) jump(operator === '=' ? value : ANYTHING);
    else if (ON_LOAD.test(name.path.replace(/^body\./, '')) && isFunction(value)) enter(value, []);
    else if (operator === '+=') variables.set(name.path, combine('+', lookUp(name), value));
    else variables.set(name.path, operator === '=' ? value : ANYTHING);
    return value;
  }

  function readCallbacks(path, values) {
    const waitsForPerson = LISTENS.test(path)
      ? !ON_LOAD.test(textOf(values[0]))
      : WAITS_FOR_PERSON.test(path);
    if (waitsForPerson) return;
    const isPrompt =
      LISTENS.test(path) || (RUNS_SOON.test(path) && !(values[1] > LONGEST_PROMPT_DELAY_MS));
    const run = () => {
      for (const callback of values.filter(isFunction)) enter(callback, []);
      if (/^set/.test(path) && typeof values[0] === 'string') readSource(values[0]);
    };
    if (isPrompt) run();
    if (!isPrompt || path === 'setInterval') maybe(run);
  }

  function callNamed({ path }, values) {
    if (DECODERS.has(path)) return decode(DECODERS.get(path), values);
    if (GOES_TO.test(path) || (path === 'open' && /^_(?:self|top)$/.test(textOf(values[1]))))
      jump(values[0]);
    else if (/^write(?:ln)?$/.test(path)) found.written += values.map(textOf).join('');
    else if (path === 'eval') readSource(textOf(values[0]));
    else if (/^[^?]+\.submit$/.test(path) && values.length === 0) found.submits ||= isCertain;
    else if (/^[^?]+\.click$/.test(path) && values.length === 0) found.clicks ||= isCertain;
    else readCallbacks(path, values);
    return FINDS_ELEMENT.test(path) ? new Name('element') : ANYTHING;
  }

  function call({ callee, arguments: nodes }) {
    const owner = callee.object && read(callee.object);
    const values = nodes.map(read);
    if (typeof owner === 'string' || Array.isArray(owner))
      return callMethod(owner, keyOf(callee), values);
    const called = callee.object ? lookUp(within(owner, keyOf(callee))) : read(callee);
    if (isFunction(called)) return enter(called, values);
    return called instanceof Name ? callNamed(called, values) : ANYTHING;
  }

  function member(node) {
    const [owner, key] = [read(node.object), keyOf(node)];
    const isWorkedOut =
      Array.isArray(owner) || (typeof owner === 'string' && !owner.includes(UNKNOWN));
    if (!isWorkedOut) return lookUp(within(owner, key));
    return /^(?:length|\d+)$/.test(key) ? (owner[key] ?? ANYTHING) : ANYTHING;
  }

  function branch({ test, consequent, alternate }) {
    const truth = truthOf(read(test));
    if (truth === undefined) return maybe(() => [consequent, alternate].forEach(read));
    return read(truth ? consequent : alternate);
  }

  function shortCircuit({ operator, left, right }) {
    const value = read(left);
    const truth = truthOf(value);
    if (truth === undefined) return maybe(() => read(right));
    return truth === (operator === '&&') ? read(right) : value;
  }

  function negate({ operator, argument }) {
    const truth = truthOf(read(argument));
    return operator === '!' && truth !== undefined ? !truth : ANYTHING;
  }

  const READERS = {
    Program: readStatements,
    BlockStatement: readStatements,
    ExpressionStatement: ({ expression }) => read(expression),
    SequenceExpression: ({ expressions }) => expressions.map(read).at(-1),
    TryStatement: ({ block }) => read(block),
    VariableDeclaration: ({ declarations }) =>
      declarations.forEach(({ id, init }) => variables.set(id.name, read(init))),
    ReturnStatement: ({ argument }) => void (exit = { value: read(argument), isCertain }),
    AssignmentExpression: (node) => assign(node, read(node.right)),
    UpdateExpression: ({ argument }) => void variables.delete(argument.name),
    IfStatement: branch,
    ConditionalExpression: branch,
    LogicalExpression: shortCircuit,
    UnaryExpression: negate,
    BinaryExpression: ({ operator, left, right }) => combine(operator, read(left), read(right)),
    CallExpression: call,
    MemberExpression: member,
    Identifier: ({ name }) => lookUp(new Name(name)),
    ThisExpression: () => new Name('this'),
    Literal: ({ value }) =>
      typeof value === 'object' || typeof value === 'bigint' ? ANYTHING : value,
    ArrayExpression: ({ elements }) =>
      elements.map(read).map((each) => (Array.isArray(each) ? ANYTHING : each)),
    TemplateLiteral: ({ quasis, expressions }) =>
      quasis.reduce(
        (text, { value }, at) =>
          combine('+', text + value.cooked, expressions[at] ? read(expressions[at]) : ''),
        '',
      ),
    // An object's functions, such as `success`, run only when something calls them.
    ObjectExpression: () => ANYTHING,
  };

  /** Loops, switches and the like may run any of their parts, or none. */
  const readParts = (node) =>
    maybe(() =>
      Object.values(node)
        .flat()
        .filter((part) => part?.type)
        .forEach(read),
    );

  function read(node) {
    if (!node || stepsLeft <= 0 || depth > DEEPEST) return ANYTHING;
    if (isFunction(node)) return node;
    depth += 1;
    const value = (READERS[node.type] ?? readParts)(node) ?? ANYTHING;
    depth -= 1;
    stepsLeft -=
      1 +
      (Array.isArray(value) ? textOf(value).length + value.length : (value.length ?? 0)) /
        CHARACTERS_A_STEP;
    return value;
  }

  sources.forEach(readSource);
  return found;
}
