/** A fix as the `jsonb` location columns hold it and as responses return it. */
export interface StoredLocation {
  lat: number;
  lng: number;
  accuracyM: number;
  /** ISO 8601, on the server's clock. */
  capturedAt: string;
  isApproximate: boolean;
  batteryPercent: number | null;
}
