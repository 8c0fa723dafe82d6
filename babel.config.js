module.exports = (api) => ({
  // In a browser a module runs when it is first used rather than at launch, one that is only passed on included.
  presets: [['babel-preset-expo', { web: { lazyImports: (name) => name !== 'expo' } }]],
  // Jest runs CommonJS, where a lazy import() has to become a require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
