export interface LoadStatus {
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

export function mergeLoadStatuses(first: LoadStatus, second: LoadStatus): LoadStatus {
  const hasError = first.hasError || second.hasError;
  return {
    hasError,
    isLoading: !hasError && (first.isLoading || second.isLoading),
    retry() {
      first.retry();
      second.retry();
    },
  };
}
