export interface DeviceInfo {
  /** Shown in the member's list of signed-in devices. */
  deviceName: string;
  /** ISO 3166-1 alpha-2 code of the device's locale, if it has one. */
  countryCode: string | null;
  /** Set only on a platform whose text does not follow a system font scale. */
  fontScale?: number;
}
