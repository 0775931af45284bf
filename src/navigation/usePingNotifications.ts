export function usePingNotifications(): void {}
