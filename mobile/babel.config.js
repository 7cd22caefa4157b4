module.exports = { presets: [require.resolve('babel-preset-expo')] };
