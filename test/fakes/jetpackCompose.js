// The router imports Jetpack Compose for its Android toolbar, which the app does not use. For each
// of its native views, jest-expo reads every file on the call stack: about 2 s per test file.
module.exports = {};
