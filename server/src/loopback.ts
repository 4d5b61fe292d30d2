/** Whether a URL names this computer, the only place that a token may reach over plain HTTP. */
export const isLoopback = ({ hostname }: URL): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
