// scripts/assets/page-bundles.ts loads these files as strings.
declare module '*.ini' {
  const text: string;
  export default text;
}

declare module '*.php' {
  const text: string;
  export default text;
}
