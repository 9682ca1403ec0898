module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'build/', '*.generated.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      extends: ['plugin:@typescript-eslint/recommended-type-checked'],
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
      rules: {
        'no-void': ['error', { allowAsStatement: true }],
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-empty-object-type': [
          'error',
          { allowInterfaces: 'with-single-extends' },
        ],
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-misused-promises': [
          'error',
          { checksVoidReturn: { attributes: false } },
        ],
      },
    },
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['**/dev/*', '**/__tests__/*'] }],
      },
    },
    {
      files: ['__tests__/**', 'e2e/**'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
  ],
};
