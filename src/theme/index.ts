export * from './colors';
export * from './navigationTheme';
export * from './radii';
export * from './shadows';
export * from './sizes';
export * from './spacing';
export * from './AppThemeProvider';
export * from './textStyles';
