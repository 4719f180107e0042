/* global beforeAll */

// Node's connection pool outlives a test file, and the emulators close idle sockets while the next
// file loads. This lets the pool see those closes before it reuses a socket.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 20)));
