module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'de', 'fr', 'es', 'nl', 'sv'],
  // Without a fallback, `compile --strict` fails on a missing message.
  fallbackLocales: false,
  catalogs: [
    {
      path: 'src/utils/language/catalogs/{locale}',
      include: ['src'],
      exclude: ['**/*.test.*', 'src/utils/testing'],
    },
  ],
  compileNamespace: 'json',
  formatOptions: { lineNumbers: false },
  orderBy: 'origin',
};
