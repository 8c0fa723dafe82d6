import { fontFiles } from '@/constants/fontFiles';

for (const [family, address] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${address}")`);
  document.fonts.add(face);
  // Now, so that the first screen is laid out once. The system's fonts stand in for one that fails.
  face.load().catch(() => undefined);
}

/** A browser swaps fonts in by itself. */
export const useCanDrawText = (): boolean => true;
