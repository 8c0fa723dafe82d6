export { SheetPanel } from './SheetPanel';

/** Phones carry the sheet in their bundle, so there is nothing to fetch ahead. */
export function preloadSheetPanel(): void {}
