export function useSyndicateSync(): void {}
