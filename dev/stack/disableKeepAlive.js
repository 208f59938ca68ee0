// Preloaded into the Firebase CLI. The Functions emulator sends its shared worker a function's name
// by IPC, and then the request by HTTP. On a reused connection the worker can read the request
// first, and run the previous function. Accepting a new connection takes it one more turn of the
// event loop, by which it has read the name.
const http = require("node:http");

http.globalAgent = new http.Agent({ keepAlive: false });
