import { createCodeBox } from '../../dev/codeBox';
import { freePort } from '../../dev/ports';
import { startStandIn } from '../../dev/standin/server';

export async function startTestStandIn() {
  const box = createCodeBox();
  return {
    ...(await startStandIn({ host: '127.0.0.1', apiPort: await freePort(), appPort: 0 }, box)),
    codeFor: box.codeFor,
  };
}
