import { createFakeApi } from './fake-api';

const port = Number(process.env.PORT ?? 4010);
const apiUrl = `http://127.0.0.1:${port}`;

createFakeApi().listen(port, '127.0.0.1', (error) => {
  if (error) throw error;
  console.log(`Preview   http://localhost:8081/?api=${apiUrl}`);
  console.log(`Switches  curl -X PUT ${apiUrl}/dev/switches -d '{"delayMs": 3000, "failureStatus": 503}'`);
});
