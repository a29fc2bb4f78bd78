const reactCompiler = {
  // By default, a callback's `value.property` is also read while rendering, when value may be null.
  environment: { enableTreatFunctionDepsAsConditional: true }
};

module.exports = { presets: [["babel-preset-expo", { "react-compiler": reactCompiler }]] };
