/** Minimum heights, in points. */
export const sizes = { touchTarget: 48, control: 52, controlLarge: 60 } as const;
