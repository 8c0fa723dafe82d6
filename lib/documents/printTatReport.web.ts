/** In a browser, expo-print can only open the print dialog. With no PDF in the request, the server draws the report. */
export async function printTatReport(): Promise<string | undefined> {
  return undefined;
}
