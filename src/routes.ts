/** The expo-router files. Metro resolves `require.context` at bundle time. */
export const appRoutes = require.context('./app', true, /\.tsx$/);
