import { PixelRatio } from 'react-native';

/** A width that holds text, grown with the text size that the user has chosen. */
export const scaledWithText = (width: number): number => width * PixelRatio.getFontScale();

/** From this size, a badge beside a text leaves the text too little room. */
export const hasLargeText = (): boolean => PixelRatio.getFontScale() >= 1.5;

/** Type that is large to begin with grows less, so that an amount or a record's number stays on one line. */
export const HEADLINE_MAX_SCALE = 1.4;
