/** An installed app already opens without a network. */
export function keepAppOffline(): void {}
