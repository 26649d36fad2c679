import { format } from 'node:util';

// What would be a red or yellow box on a phone, such as text outside Text, fails the test.
const complaints = [];
for (const level of ['error', 'warn']) console[level] = (...parts) => complaints.push(format(...parts));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
