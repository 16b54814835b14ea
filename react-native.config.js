module.exports = {
  // Read by `npx react-native-asset`, which links fonts into both projects.
  assets: ['./src/assets/fonts'],
};
