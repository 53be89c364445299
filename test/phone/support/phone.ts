/** The state of the pretended phone. Tests set what it senses and read what the app asked of it. */
export const phone = {
  keychain: new Map(),
  files: new Map(),
  databases: {},
  /** Null until the user is asked, who then allows. */
  notificationsAllowed: true,
  /** Android's notification channels. */
  channels: new Set(),
  /** The route of the notification whose tap starts the app. */
  tappedRoute: null,
  scheduled: [],
  /** `granted`, `denied` or `undetermined`; when asked, the user allows. */
  locationPermission: 'granted',
  /** Null is a place with no fix. */
  position: { lat: 41.7151, lng: 44.7871 },
  /** When set, the phone has only a cached fix from that time. */
  cachedAt: null,
  /** Null is a phone with no compass. */
  heading: null,
  /** The bytes that the camera and the photo library give, or `denied`. */
  photo: 'denied',
  /** The `name` and `bytes` that the document picker gives. */
  document: null,
  /** Addresses of the files that were handed to the share sheet or the system's viewer. */
  handedOver: [],
};
