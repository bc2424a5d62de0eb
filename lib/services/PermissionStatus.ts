export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';
