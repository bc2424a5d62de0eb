export interface BackgroundScheduler {
  /**
   * Asks the system to call `task` periodically while the app is closed. It must be called while
   * the entry module is evaluated, because a background launch mounts no component.
   */
  registerTask(task: () => Promise<void>): void;
}
