export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.18)' },
  sos: { boxShadow: '0 12px 32px rgba(220, 38, 38, 0.35)' },
  success: { boxShadow: '0 12px 32px rgba(4, 120, 87, 0.3)' },
} as const;
