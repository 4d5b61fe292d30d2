/** Keeps the app's own code for opening with no signal. An installed app has it already. */
export function keepShellOffline(): void {}
