// Adds to app.json what differs from one builder's machine to the next.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+/.test(apiUrl))
    throw new Error('A release build needs EXPO_PUBLIC_API_URL set to the https:// address of the API.');
  return { ...config, android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE } };
};
