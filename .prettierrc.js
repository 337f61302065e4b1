module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  singleQuote: true,
  trailingComma: 'all',
  plugins: [
    '@trivago/prettier-plugin-sort-imports',
    'prettier-plugin-tailwindcss',
  ],
  importOrder: ['^node:', '<THIRD_PARTY_MODULES>', '^@/', '^@test/', '^[./]'],
  importOrderSeparation: true,
  importOrderSideEffects: false,
  importOrderSortSpecifiers: true,
  tailwindFunctions: ['clsx', 'mergeClasses'],
};
