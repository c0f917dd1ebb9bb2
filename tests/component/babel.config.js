module.exports = {
  // Every test file renders the whole navigator; lazy imports load only the screens that it opens.
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
  // A test file's own imports register hooks, which must happen before its first test starts.
  overrides: [{ test: /\.test\.tsx$|tests\/component\//, presets: [["babel-preset-expo", {}]] }],
};
