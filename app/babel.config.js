module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        // Run over libraries too, the macro more than doubles the time of a build.
        test: (file) => Boolean(file) && !file.includes('node_modules'),
        plugins: [['@lingui/babel-plugin-lingui-macro', { descriptorFields: 'message' }]],
      },
    ],
  };
};
