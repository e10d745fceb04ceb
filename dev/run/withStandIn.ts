import { startStandIn } from '../standin/server';
import { launch } from './launch';

await launch(async (addresses, box) => {
  const standIn = await startStandIn(addresses, box);
  await standIn.loadRound();
  return standIn;
});
