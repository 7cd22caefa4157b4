// Everything that needs the model, which is megabytes. Reach it only through `import()` of this one
// file: the web build loads whatever two such files share before the first screen.
export * from '@engine/judge';
export * as browserPolicy from '@/features/browser/policy/policy';
