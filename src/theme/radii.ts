export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
