const projects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: import.meta.dirname,
  testMatch: ['<rootDir>/test/native/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/native/setup.js'],
}));

export default { projects, testTimeout: 120_000, maxWorkers: 2 };
