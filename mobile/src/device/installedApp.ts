/** Hands a path over to the installed app. Only a phone's browser has another app to hand it to. */
export const openInInstalledApp: ((path: string) => void) | null = null;
