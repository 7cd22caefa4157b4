// Everything that needs the model, which is megabytes. Reach it only through `import()` of this one
// file: the web build loads whatever two such files share before the first screen.
export { judgeEmail } from '@engine/judge-email';
export { judgeLink } from '@engine/judge-link';
export * as browserPolicy from '@/features/browser/policy/policy';
