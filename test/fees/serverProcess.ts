import type { TestDatabase } from '../support/database';
import { TestServer } from '../support/testServer';

// One more server on a test's database. It sends its address to its parent, and stops when that lets go.
const api = await TestServer.start({ database: { url: process.argv[2] } as TestDatabase });
process.send!(api.url);
process.once('disconnect', () => void api.stop());
