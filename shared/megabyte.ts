/** Of the stated limits on requests and files. */
export const MEGABYTE = 1024 * 1024;
