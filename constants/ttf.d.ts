declare module '*.ttf' {
  /** An asset's number on a phone, and its address in a browser. */
  const file: number | string;
  export default file;
}
